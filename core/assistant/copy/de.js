export default {
  urgentExtra:
    'Wurde dir ein Adrenalin-Pen verschrieben, nutze ihn wie ärztlich besprochen. Warte hier nicht auf eine Antwort.',
  whenToCall:
    'Wenn du oder jemand bei dir schwer atmen, schlucken oder sprechen kann, anschwillt, der Ohnmacht nahe ist oder es schnell schlimmer wird, ruf jetzt die 112 (EU) oder den örtlichen Notruf an.',
  guarded: {
    otherwise: 'Wenn nichts davon zutrifft:',
    unknown: 'Das Wort „{{word}}“ kenne ich nicht.',
    askAgain: 'Für eine Bewertung frag nur nach dem Lebensmittel, etwa „{{food}}?“',
    ideas: 'Hier sind ein paar Ideen für eine Mahlzeit:',
    foods: 'Infrage kommt: {{foods}}.',
  },
  rating: {
    safe: '{{name}}: für dich als verträglich eingestuft.',
    moderate: '{{name}}: für dich als mäßig eingestuft, bleib also bei einer kleinen Portion.',
    avoid: '{{name}}: für dich mit „meiden“ eingestuft.',
    unrated: '{{name}}: Die Liste bewertet das nicht. Achte darauf, wie es dir danach geht.',
  },
  ratingWord: { safe: 'verträglich', moderate: 'mäßig', avoid: 'meiden', unrated: 'unbewertet' },
  without: '{{name}} (ohne: {{foods}})',
  source: {
    own: 'Das ist deine persönliche Verträglichkeit. Sie ersetzt das „{{listRating}}“ der Liste.',
    ownAndList: 'Deine persönliche Verträglichkeit und die Liste stimmen überein.',
    ownParts: 'Das folgt aus deinen persönlichen Verträglichkeiten; die Liste allein sagt „{{listRating}}“.',
  },
  allergy:
    'Vorsicht: In deinem Profil steht eine Allergie ({{foods}}), und die deckt eine Histamin-Bewertung nicht ab.',
  cured:
    'Räuchern, Pökeln, Einlegen, Trocknen und Konservieren erhöhen meist den Histamingehalt. Diese Form steht nicht in der Liste, sie ist also unbewertet. Das Folgende gilt für das unbehandelte Lebensmittel.',
  ratedFresh: 'Das Folgende gilt für das frisch Zubereitete.',
  caution: {
    reaction:
      'Du kannst auf ein Lebensmittel reagieren, egal wie es bewertet ist. Trag Mahlzeit und Symptom ein, und sag in deiner Praxis Bescheid, wenn es stark oder neu ist.',
    onlyHistamine:
      'Die Bewertungen betreffen nur Histamin. Über Rohes oder Verdorbenes, Schwangerschaft oder Kinder sagen sie nichts: Frag dazu in deiner Praxis nach.',
  },
  group: { safe: 'Verträglich: {{foods}}.', moderate: 'Mäßig: {{foods}}.', avoid: 'Meiden: {{foods}}.' },
  reason: {
    ingredients: 'Meist enthalten: {{foods}}.',
    like: 'Die Liste bewertet es wie: {{food}}.',
    none: 'Die Liste kennt nichts, was dagegen spricht.',
    unknown: 'Die Liste nennt als Grund nur die Erfahrungen von Betroffenen.',
  },
  journal: {
    eaten_one: 'Du hast es an {{count}} der letzten 14 Tage eingetragen.',
    eaten_other: 'Du hast es an {{count}} der letzten 14 Tage eingetragen.',
  },
  instead: {
    some: 'Stattdessen kommt infrage: {{foods}}.',
    none: 'Ich kenne nichts Ähnliches, das für dich als verträglich gilt.',
  },
  unrated: {
    food: 'Für „{{name}}“ habe ich keine Bewertung. Das heißt nicht, dass es verträglich ist.',
    near: 'Meintest du: {{foods}}?',
    advice:
      'Wenn es ein Gericht ist, frag mich nach den Zutaten. Du kannst es auch als freien Text eintragen und beobachten, wie es dir geht.',
  },
  badDays: {
    nothingLogged:
      'In deinem Tagebuch steht nichts aus den letzten 14 Tagen. Trag ein paar Tage lang Mahlzeiten und Symptome ein und frag dann noch einmal.',
    logged_one: 'Du hast {{count}} der letzten 14 Tage erfasst.',
    logged_other: 'Du hast {{count}} der letzten 14 Tage erfasst.',
    none: 'An keinem gab es ein Symptom ab Stärke 4.',
    some_one: '{{count}} war ein schlechter Tag, mit einem Symptom ab Stärke 4 ({{dates}}).',
    some_other: '{{count}} waren schlechte Tage, mit einem Symptom ab Stärke 4 ({{dates}}).',
  },
  day: {
    nothing: 'Für {{date}} steht nichts in deinem Tagebuch.',
    symptoms: 'Am {{date}} hast du eingetragen:',
    noSymptoms: 'Am {{date}} hast du kein Symptom eingetragen.',
    symptom: '{{name}}, {{level}} von 5 ({{time}})',
    about: 'etwa {{time}}',
    allDay: 'den ganzen Tag',
    earlier: 'begann an einem früheren Tag',
    meals: 'Deine Mahlzeiten:',
    mealsBefore: 'Mahlzeiten in den 24 Stunden vor dem stärksten Symptom:',
    mealsLater: 'Mahlzeiten später an diesem Tag:',
    noMeals: 'In den 24 Stunden vor dem stärksten Symptom ist keine Mahlzeit eingetragen.',
    avoid: '{{name}} (meiden)',
    sleepHours: 'Schlaf in Stunden: {{value}}.',
    stress: 'Stress: {{value}} von 5.',
    period: 'Du hattest deine Periode.',
    noProof: 'Ein einzelner Tag zeigt keine Ursache.',
  },
  figures: {
    standingOut: 'Seit dem {{date}} fällt auf:',
    amongFoods: 'Von den Lebensmitteln oben fällt seit dem {{date}} auf:',
    onDay: 'Von dem, was an diesem Tag vorkam, fällt seit dem {{date}} auf:',
    compared: 'Seit dem {{date}}:',
    nothing: 'Seit dem {{date}} hebt sich nichts vom Zufall ab.',
    noProof:
      'Das sind Zählungen, keine Ursachen. Ein Wiedereinführungstest oder deine Ärztin oder dein Arzt kann mehr sagen.',
    recorded: 'An diesem Tag außerdem eingetragen:',
    toTest: 'Als Nächstes lohnt ein Test mit: {{name}}. {{reason}}',
    nothingToTest:
      'Im Moment gibt es keinen Vorschlag. Dafür braucht es 14 erfasste und ein paar ruhige Tage, und es darf kein Test und keine strenge Phase laufen.',
    noChange: 'Ich habe keine Diätphase und kein Medikament dieses Namens zum Vergleichen gefunden.',
  },
  tolerances: {
    own: 'Deine persönlichen Verträglichkeiten.',
    more: 'Die Toleranzkarte zeigt alle.',
    none: 'Du hast noch keine persönliche Verträglichkeit festgelegt. Das geht auf der Seite eines Lebensmittels.',
    list: 'Insgesamt sind {{avoided}} Lebensmittel der Liste für dich mit „meiden“ eingestuft. Die meisten sind gereift, fermentiert, gepökelt oder nicht mehr frisch. Frag mich nach jedem davon.',
  },
  ideas: {
    any: 'Ein paar Mahlzeiten, in denen alles für dich als verträglich gilt:',
    breakfast: 'Zum Frühstück, alles für dich als verträglich eingestuft:',
    lunch: 'Zum Mittagessen, alles für dich als verträglich eingestuft:',
    dinner: 'Zum Abendessen, alles für dich als verträglich eingestuft:',
    snack: 'Für zwischendurch, alles für dich als verträglich eingestuft:',
    fresh: 'Bereite es frisch zu, denn beim Stehen bildet sich Histamin.',
    none: 'Dafür habe ich nichts gefunden, das zu dir passt. Eine Ernährungsberatung kann helfen, abwechslungsreich zu essen.',
    noMore: 'Das waren alle meine Ideen. Unter „Lebensmittel“ findest du mehr Auswahl.',
  },
  topic: {
    crisis:
      'Es tut mir leid, dass es gerade so schwer ist. Bitte sprich jetzt mit jemandem: einem vertrauten Menschen, deiner Praxis oder einem Krisentelefon. Wenn du dir etwas antun könntest, ruf die 112 (EU) oder den örtlichen Notruf an.',
    allergy:
      'Eine Histamin-Bewertung sagt nichts über Allergien. Iss und teste nichts, wogegen du allergisch bist, und frag in deiner Praxis nach verwandten Lebensmitteln. Trag deine Allergien unter „Arzttermin vorbereiten“, „Über dich“ ein, dann warne ich davor und schlage sie nicht vor.',
    unwell:
      'Es tut mir leid, dass es dir nicht gut geht. Beschwerden kann ich nicht behandeln: Halte dich an den ärztlichen Plan und ruf in deiner Praxis an, wenn sie stark oder neu sind oder schlimmer werden.',
    diet: 'Eine strenge Diät sollte kurz sein und begleitet werden. Wenn du nur noch wenig verträgst oder abnimmst, geh bald in deine Praxis oder zur Ernährungsberatung. Mit Wiedereinführungen gewinnst du Lebensmittel einzeln zurück.',
    reintroduce:
      'Öffne das Lebensmittel und wähle „Wiedereinführung starten“. Du probierst 3 bis 7 Tage lang eine kleine Portion und trägst täglich ein, wie es war. Teste zu Hause nie etwas, worauf du schwer oder allergisch reagiert hast.',
    lookUp:
      'Unter „Heute“ stehen die Mahlzeiten jedes Tages: Blättere mit den Pfeilen zurück oder tippe auf die Lupe, um ein Lebensmittel zu suchen.',
    medical:
      'Ich kann keine Diagnose stellen und nicht zu Medikamenten oder Nahrungsergänzung raten. Bitte frag in deiner Praxis oder Apotheke. „Arzttermin vorbereiten“ macht aus deinem Tagebuch eine Übersicht mit Fragen.',
    leftovers:
      'Beim Stehen bildet sich Histamin, vor allem in Fisch und Fleisch, und Aufwärmen entfernt es nicht. Kühle Reste sofort ab, friere sie ein und taue sie schnell auf.',
    restaurant:
      'Scanne die Speisekarte, dann sortiere ich die Gerichte für dich. Schlichtes, frisch Gekochtes ist die einfachste Wahl: Lass dir Soßen extra geben und frag nach Brühe, Essig und Marinaden.',
    histamine:
      'Histamin ist ein Botenstoff deines Körpers und entsteht auch in gereiften, fermentierten und gelagerten Lebensmitteln. Das Enzym DAO baut es im Darm ab; bei MCAS setzen Mastzellen es zu leicht frei. Ob etwas davon auf dich zutrifft, lässt sich nur ärztlich klären.',
    thanks: 'Gern.',
    standsOut: 'Die Einblicke betrachten dein Tagebuch über längere Zeit und zeigen, was sich vom Zufall abhebt.',
    factor:
      'Menschen reagieren nicht nur auf Essen: Viele berichten von Hitze, Kälte, Stress, Sport, wenig Schlaf oder ihrem Zyklus. Trag es täglich ein, dann vergleichen die Einblicke deine Tage mit und ohne.',
    nextTest:
      'Die Einblicke schlagen ein Lebensmittel zum Testen vor, sobald dein Tagebuch dafür reicht. Teste zu Hause nie etwas, worauf du schwer reagiert hast.',
    change:
      'Dein Tagebuch kann die Tage vor und seit dem Beginn einer Diätphase oder eines Medikaments vergleichen. Das zeigt, was sich geändert hat, aber nicht warum. Besprich es in deiner Praxis, bevor du ein Medikament änderst.',
    unknown:
      'Das habe ich nicht verstanden. Ich kann dir sagen, ob ein Lebensmittel zu dir passt, was stattdessen geht, was du zu einer Mahlzeit essen kannst, was vor einem schlechten Tag war, was auffällt und was du als Nächstes testen kannst. Zu Beschwerden und Medikamenten frag bitte in deiner Praxis.',
  },
};
