export default {
  title: 'Ernährungsphasen',
  invitation: 'Umstellung eintragen, vorher und seitdem vergleichen',
  add: 'Phase hinzufügen',
  all: 'Alle Phasen',
  day: 'Tag {{day}}',
  dayOf: 'Tag {{day}} von {{days}}',
  more: '{{number}} weitere',
  since: 'Seit {{date}}',
  from: 'Ab {{date}}',
  list: {
    now: 'Jetzt',
    ahead: 'Geplant',
    past: 'Früher',
    none: 'Noch keine Phase',
    noneHint:
      'Füge eine hinzu, wenn du deine Ernährung umstellst. Erfasse vorher ein bis zwei Wochen, damit es etwas zu vergleichen gibt.',
  },
  guideline: {
    title: 'Die drei Phasen',
    source:
      'Nach der deutschen Leitlinie zu oral aufgenommenem Histamin (Reese und andere, 2021). Plane sie mit deiner Arztpraxis oder Ernährungsberatung.',
  },
  about: {
    avoidance: '10 bis 14 Tage lang isst du so histaminarm wie möglich.',
    test: 'Bis zu 6 Wochen lang führst du Lebensmittel einzeln wieder ein und findest heraus, wie viel du verträgst.',
    longTerm: 'Du isst so vielfältig wie möglich und lässt nur weg, was du nicht verträgst.',
    restricted:
      'Sie beginnt an dem Datum, das du unter „Arzttermin vorbereiten“ für deine eingeschränkte Ernährung angegeben hast.',
    own: 'Jede andere Umstellung, mit einem Namen deiner Wahl. Sie kann neben den drei Phasen laufen.',
  },
  due: {
    test: 'Die geplante Zeit ist um. Besprich den Wechsel in die Testphase mit deiner Arztpraxis oder Ernährungsberatung.',
    longTerm:
      'Die geplante Zeit ist um. Besprich den Wechsel zur Dauerernährung mit deiner Arztpraxis oder Ernährungsberatung.',
  },
  begin: { test: 'Zur Testphase wechseln', longTerm: 'Zur Dauerernährung wechseln' },
  notBegun: 'Diese Phase hat noch nicht begonnen. Trag bis dahin weiter ein, damit es Tage zum Vergleichen gibt.',
  end: 'Heute beenden',
  ended: '{{name}} endet heute',
  remove: 'Diese Phase entfernen',
  removed: '{{name}} entfernt',
  saved: 'Phase gespeichert',
  gone: 'Diese Phase wurde entfernt',
  editor: {
    title: 'Phase bearbeiten',
    kind: 'Welche Phase?',
    name: 'Name',
    nameExample: 'Ohne Gluten',
    from: 'Erster Tag',
    fromHint: 'Eine frühere Phase der Diät endet am Tag davor.',
    length: 'Geplante Dauer',
    optionalLength: 'Geplante Dauer (optional)',
    days_one: '{{count}} Tag',
    days_other: '{{count}} Tage',
    weeks_one: '{{count}} Woche',
    weeks_other: '{{count}} Wochen',
    endsOn: 'Letzter Tag (optional)',
    endsOnHint: 'Lass das Feld leer, solange die Phase läuft.',
  },
  problem: {
    unnamed: 'Gib deiner Umstellung einen Namen.',
    noStart: 'Wähle den ersten Tag.',
    sameStart:
      'An diesem Tag beginnt schon eine andere Phase der Diät. Wähle einen anderen Tag oder bearbeite jene Phase.',
    endsBeforeStart: 'Der letzte Tag kann nicht vor dem ersten liegen.',
  },
  compare: {
    title: 'Vorher und seitdem',
    around: 'Vergleich rund um',
    noTurn:
      'Das Tagebuch zeigt für dieses Medikament keinen Beginn, kein Absetzen und keine Dosisänderung. Sobald sein Plan so etwas enthält, werden hier die Tage davor und seitdem verglichen.',
  },
  chart: {
    title: 'Diagramm des stärksten Symptoms jedes Tages, {{span}}',
    key: 'Ein Balken ist das stärkste Symptom eines Tages, farbig an schlechten Tagen (4 oder 5). Eine Lücke ist ein Tag ohne Angabe. Die hinterlegten Tage werden verglichen.',
    others: 'Gestrichelte Linien sind andere Änderungen.',
  },
};
