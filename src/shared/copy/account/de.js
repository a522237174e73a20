export default {
  language: 'Sprache',
  languages: { en: 'English', ro: 'Română', de: 'Deutsch' },
  signIn: 'Anmelden',
  welcome: {
    title: 'Finde heraus, was dir guttut.',
    description: 'Notiere Mahlzeiten und Symptome in zwei Minuten am Tag und nimm die Muster mit in die Praxis.',
    email: 'Weiter mit E-Mail',
    key: 'Weiter mit Schlüssel',
    lapsed: {
      title: 'Deine Sitzung ist abgelaufen',
      text: 'Nichts ist verloren. Dein Tagebuch ist noch auf diesem Gerät.',
      action: 'Erneut anmelden',
    },
    kept: {
      title: 'Auf diesem Gerät liegt ein Tagebuch',
      text: 'Es bleibt hier, bis sich die Person, der es gehört, wieder anmeldet und es synchronisiert ist.',
    },
    waiting_one: '{{count}} Eintrag ist nur auf diesem Gerät gespeichert.',
    waiting_other: '{{count}} Einträge sind nur auf diesem Gerät gespeichert.',
    erase: {
      action: 'Von diesem Gerät löschen',
      title: 'Dieses Tagebuch hier löschen?',
      text: 'Was synchronisiert ist, bleibt im Konto. Alles andere geht endgültig verloren.',
      key: 'Das Gerät vergisst auch den Schlüssel. Ohne eine Kopie davon oder eine E-Mail-Adresse im Konto kann niemand das Tagebuch wieder öffnen.',
      confirm: 'Löschen',
    },
    farewell: {
      signedOut: 'Du bist abgemeldet, und dein Tagebuch wurde von diesem Gerät entfernt.',
      kept: 'Du bist abgemeldet.',
      deleted: 'Dein Konto wurde gelöscht und dein Tagebuch von diesem Gerät entfernt.',
    },
  },
  email: {
    title: 'Deine E-Mail',
    intro: 'Wir schicken dir einen Code, du brauchst also kein Passwort. Wenn du neu bist, entsteht so dein Konto.',
    label: 'E-Mail-Adresse',
    hint: 'Sie wird nur für Anmeldecodes verwendet.',
    invalid: 'Gib eine vollständige Adresse wie name@example.com ein, ohne Leerzeichen und ohne Umlaute vor dem @.',
    hasCode: 'Ich habe schon einen Code',
    send: 'Code senden',
    codeTitle: 'Schau in dein Postfach',
    codeIntro: 'Wir haben sechs Ziffern an {{email}} geschickt.',
    codeLabel: 'Code',
    codeHint: 'Er gilt 10 Minuten. Falls nichts ankommt, sieh im Spam-Ordner nach.',
    resend: 'Neuen Code senden',
    resent: 'Ein neuer Code ist unterwegs.',
  },
  key: {
    title: 'Mit Schlüssel anmelden',
    intro: 'Ohne E-Mail und ohne Namen. Ein privater Schlüssel öffnet dein Tagebuch auf jedem Gerät.',
    newHere: 'Ich bin neu hier',
    create: 'Schlüssel erstellen',
    returning: 'Ich habe einen Schlüssel',
    label: 'Privater Schlüssel',
    hint: 'Großschreibung, Leerzeichen und Striche spielen keine Rolle.',
    saveTitle: 'Sichere deinen Schlüssel',
    saveIntro:
      'Speichere ihn im Passwortmanager oder schreib ihn auf. Du brauchst ihn, um dich auf einem anderen Gerät anzumelden.',
    copy: 'Schlüssel kopieren',
    copied: 'Kopiert',
    copyFailed: 'Der Schlüssel ließ sich nicht kopieren. Markiere ihn oder schreib ihn auf.',
    warning: {
      title: 'Er lässt sich nicht wiederherstellen',
      text: 'Niemand kann ihn dir erneut schicken, und wer ihn hat, kann dein Tagebuch lesen.',
    },
    saved: 'Ich habe meinen Schlüssel gesichert',
    confirmFirst: 'Bestätige zuerst, dass du ihn gesichert hast.',
    none: 'Auf diesem Gerät liegt kein Schlüssel für dein Konto. In den Einstellungen kannst du einen erstellen.',
    unused: {
      title: 'Zu diesem Schlüssel gibt es kein Tagebuch',
      text: 'Das Konto wurde gelöscht, oder das Tagebuch wurde nie begonnen oder noch nicht synchronisiert. Du kannst mit dem Schlüssel ein leeres Tagebuch beginnen.',
      action: 'Neues Tagebuch beginnen',
    },
    confirm: {
      title: 'Per E-Mail bestätigen',
      intro:
        'Der neue Schlüssel gilt, sobald du einen Code eingibst. Wir schicken ihn an die E-Mail-Adresse dieses Kontos.',
    },
  },
  waysIn: { title: 'Anmeldewege', elsewhere: 'Eingerichtet, aber nicht auf diesem Gerät gespeichert' },
  showKey: { title: 'Meinen Schlüssel zeigen', text: 'Für die Anmeldung auf einem anderen Gerät' },
  addEmail: {
    title: 'E-Mail-Adresse hinzufügen',
    text: 'Falls du deinen Schlüssel verlierst',
    intro: 'Du kannst dich dann mit deinem Schlüssel anmelden oder mit einem Code, den wir an diese Adresse schicken.',
    action: 'Adresse hinzufügen',
    done: 'Du kannst dich jetzt auch per E-Mail anmelden.',
  },
  addKey: {
    title: 'Privaten Schlüssel hinzufügen',
    text: 'Für die Anmeldung ohne dein Postfach',
    intro:
      'Ein Schlüssel besteht aus 32 Buchstaben und Ziffern und öffnet dein Tagebuch auf jedem Gerät. Die Anmeldung per E-Mail bleibt möglich.',
    action: 'Schlüssel hinzufügen',
    done: 'Du kannst dich jetzt auch mit deinem Schlüssel anmelden.',
  },
  replaceKey: {
    title: 'Schlüssel ersetzen',
    text: 'Wenn er verloren ist oder jemand ihn gesehen hat',
    intro:
      'Du bekommst einen neuen Schlüssel, und dein Tagebuch bleibt, wie es ist. Bis du den neuen gesichert hast, ändert sich nichts.',
    warning:
      'Der alte Schlüssel gilt dann nicht mehr, und deine anderen Geräte werden abgemeldet. Sie behalten ihre Einträge und synchronisieren sie, wenn du dich dort wieder anmeldest.',
    unanswered: 'Der Server hat die Änderung nicht bestätigt. Behalte bis dahin beide Schlüssel.',
    action: 'Neuen Schlüssel verwenden',
    done: 'Dein Schlüssel ist ersetzt, und deine anderen Geräte sind abgemeldet.',
  },
  onboarding: {
    step: 'Schritt {{step}} von {{steps}}',
    condition: {
      title: 'Was führt dich her?',
      intro: 'Wähle alles, was zutrifft. Du brauchst keine Diagnose.',
      hit: 'Histaminreiches Essen macht Beschwerden',
      dao: 'Zu wenig von dem Enzym, das Histamin abbaut',
      mcas: 'Mastzell\u00adaktivierungs\u00adsyndrom',
      unsure: 'Die Ursache wird noch gesucht',
    },
    consent: {
      heading: 'Deine Gesundheitsdaten',
      title: 'Ich willige in die Speicherung meiner Gesundheits\u00addaten ein',
      text: 'Sie liegen für mein Tagebuch auf diesem Gerät und auf dem Server der App. Keine Werbung, kein Verkauf. Ich kann sie jederzeit exportieren oder löschen.',
    },
    missing: {
      condition: 'Wähle mindestens eine Antwort, um fortzufahren.',
      consent: 'Das Tagebuch braucht deine Einwilligung.',
    },
    tracking: {
      title: 'Was möchtest du noch erfassen?',
      intro:
        'Mahlzeiten, Symptome, Schlaf, Stress, Energie und Verdauung sind schon dabei. Den Rest kannst du später ändern.',
      factors: 'Wähle, was du im Verdacht hast oder einnimmst. Unter „Heute“ genügt dann ein Tippen.',
    },
    reminders: { title: 'Eine sanfte Erinnerung?', intro: 'Wähle, wann es dir passt, oder lass alle aus.' },
    morning: { title: 'Morgens', text: 'Dein Schlaf und das Frühstück', time: 'Uhrzeit der Erinnerung am Morgen' },
    midday: {
      title: 'Mittags',
      text: 'Dein Essen, solange du es noch weißt',
      time: 'Uhrzeit der Erinnerung am Mittag',
    },
    evening: { title: 'Abends', text: 'Der ganze Tag in zwei Minuten', time: 'Uhrzeit der Erinnerung am Abend' },
    permission:
      'Dein Telefon fragt gleich, ob die App dich benachrichtigen darf. Erinnerungen zeigen nie etwas über deine Gesundheit.',
    trial: 'Jetzt beginnen deine {{days}} kostenlosen Testtage. Ohne Karte.',
    finish: 'Tagebuch beginnen',
  },
  cycle: { title: 'Meinen Zyklus erfassen', text: 'Ergänzt jeden Tag um Periode und Zyklustag' },
  reminder: {
    title: 'Ein Moment für dich',
    body: 'Dein Tagebuch ist da, wenn du so weit bist.',
    channel: 'Erinnerungen',
  },
  remindersOnWeb:
    'Ein Browser kann dich nicht erinnern. Die Zeiten werden gespeichert und gelten, sobald du dich in der App auf dem Telefon anmeldest.',
  remindersFailed: 'Dein Telefon hat die Erinnerungen nicht angenommen. Schließe die App und öffne sie erneut.',
  signOut: {
    title: 'Auf diesem Gerät abmelden?',
    action: 'Abmelden',
    removes:
      'Dein Tagebuch bleibt in deinem Konto. Von diesem Gerät wird es samt Entwürfen entfernt, und die Erinnerungen enden.',
    waiting_one: '{{count}} Eintrag ist nicht synchronisiert',
    waiting_other: '{{count}} Einträge sind nicht synchronisiert',
    keeps:
      'Damit nichts verloren geht, bleibt dein Tagebuch auf diesem Gerät. Es wird synchronisiert, wenn du dich hier wieder anmeldest.',
    needsKey: 'Diesen Schlüssel brauchst du, um dich wieder anzumelden.',
  },
  deletion: {
    title: 'Konto löschen',
    intro: 'Damit löschst du dein Konto und alles in deinem Tagebuch.',
    export: 'Vorher meine Daten exportieren',
    exportText: 'Eine ZIP-Datei mit allen Einträgen',
    final: 'Das lässt sich nicht rückgängig machen',
    reach:
      'Der Server und dieses Gerät werden sofort geleert, deine anderen Geräte bei der nächsten Verbindung und die Sicherungen des Servers binnen 30 Tagen.',
    subscription: 'Ein Abo aus einem App-Store musst du auch dort kündigen.',
    word: 'LÖSCHEN',
    label: 'Tippe zur Bestätigung „{{word}}“',
    action: 'Mein Konto löschen',
    failure: {
      notSent:
        'Zum Löschen brauchst du eine Verbindung zum Server. Es wurde nichts gelöscht. Versuch es erneut, wenn du online bist.',
      unconfirmed:
        'Vom Server kam keine Bestätigung. Dein Konto ist vielleicht schon gelöscht; dann wird das Tagebuch bei der nächsten Verbindung auch von diesem Gerät entfernt. Versuch es zur Sicherheit erneut.',
    },
  },
  privacy: {
    title: 'Datenschutz',
    intro: 'Keine Werbung, kein Tracking, und deine Daten werden nie verkauft.',
    operator: 'Verantwortlich für deine Daten',
    stored: {
      title: 'Was gespeichert wird',
      text: 'Was du eingibst: Profil, Tagebuch, Verträglichkeiten, Erinnerungen und Notizen für den Arzttermin. Dazu deine Chats mit dem Assistenten, Speisekarten-Ergebnisse, Berichte, Zeitzone und Abo-Status. Gesundheitsdaten werden nur mit deiner Einwilligung gespeichert.',
    },
    where: {
      title: 'Wo',
      text: 'Auf deinen Geräten und auf dem Server der App ({{server}}). Dessen Betreiber ist nach der DSGVO dafür verantwortlich, auch für das Hosting in der EU. Die App spricht mit niemandem sonst, außer für ein Abo mit dem App-Store deines Handys. Die Daten sind nicht Ende-zu-Ende-verschlüsselt, weil der Server sie für deine Berichte liest.',
    },
    signIn: {
      title: 'Anmeldung',
      text: 'Der Server behält nur einen Fingerabdruck (Hash) deiner E-Mail-Adresse oder deines Schlüssels. Wenn du einen Code anforderst, geht deine Adresse an den Maildienst des Betreibers.',
    },
    assistant: {
      title: 'Assistent und Speisekarten',
      text: 'Mit einer Frage oder einem Scan werden dein Profil, deine Verträglichkeiten und deine letzten 14 Tage gesendet. Hat der Betreiber ein KI-Modell angebunden, erhält es sie ebenfalls. Das Foto einer Speisekarte wird gelöscht, sobald es gelesen ist.',
    },
    duration: {
      title: 'Wie lange',
      text: 'Bis du einen Eintrag oder dein Konto löschst. Mit dem Konto wird sofort alles vom Server gelöscht, aus seinen Sicherungen binnen 30 Tagen. Es bleiben nur zufällige Kennungen, damit deine anderen Geräte davon erfahren.',
    },
    rights: {
      title: 'Deine Rechte',
      text: 'Du kannst jeden Eintrag berichtigen, alles exportieren oder deine Einwilligung widerrufen, indem du dein Konto löschst, alles ohne Abo. Du kannst dich auch bei deiner Datenschutzbehörde beschweren.',
    },
  },
  unavailable: {
    title: 'Dein Tagebuch ließ sich nicht öffnen',
    text: 'Prüfe, ob auf diesem Gerät Speicher frei und die App aktuell ist, und versuch es erneut.',
  },
  apiError: {
    offline: 'Der Server ist nicht erreichbar. Prüfe deine Verbindung und versuch es erneut.',
    timeout: 'Der Server hat zu lange gebraucht. Versuch es erneut.',
    no_address: 'Diese Version der App hat keine Serveradresse. Setze EXPO_PUBLIC_API_URL und baue sie neu.',
    bad_key: 'Der Schlüssel stimmt nicht ganz. Er hat 32 Buchstaben und Ziffern; prüfe jedes Zeichen.',
    bad_code: 'Der Code ist falsch oder abgelaufen. Prüfe ihn oder fordere einen neuen an.',
    email_unavailable: 'Dieser Server versendet keine E-Mails. Geh zurück und nutze einen privaten Schlüssel.',
    email_failed: 'Die E-Mail ließ sich nicht senden. Prüfe die Adresse oder versuch es gleich noch einmal.',
    rate_limited: 'Zu viele Versuche. Warte eine Weile und versuch es dann erneut.',
    wait_one: 'Zu viele Versuche. Versuch es in {{count}} Minute erneut.',
    wait_other: 'Zu viele Versuche. Versuch es in {{count}} Minuten erneut.',
    triesUsedUp: 'Nach zu vielen falschen Eingaben gilt dieser Code nicht mehr. Fordere einen neuen an.',
    key_replaced:
      'Dieser Schlüssel wurde ersetzt. Melde dich mit dem neuen an oder per E-Mail, falls das Konto eine Adresse hat.',
    email_taken:
      'Zu dieser Adresse gehört schon ein eigenes Konto. Beide Tagebücher sind unverändert. Geh zurück und nimm eine andere Adresse.',
    has_email: 'Dieses Konto hat schon eine andere E-Mail-Adresse.',
    code_required:
      'Dafür brauchst du einen Code für die E-Mail-Adresse dieses Kontos. Geh zurück und gib diese Adresse ein.',
    too_large: 'Das ist zu groß zum Senden.',
    account_full: 'Der Speicher deines Kontos ist voll. Bitte den Betreiber des Servers um mehr Platz.',
    payment_required: 'Dafür brauchst du ein Abo.',
    store_unavailable: 'Dieser Server kann diese Zahlung nicht annehmen. Es hat sich nichts geändert.',
    bad_receipt: 'Der Kauf ließ sich nicht bestätigen. Es hat sich nichts geändert.',
    unavailable: 'Der Server ist gerade nicht verfügbar. Versuch es in ein paar Minuten erneut.',
    unknown: 'Etwas ist schiefgegangen. Versuch es gleich noch einmal.',
  },
};
