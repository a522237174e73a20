export default {
  badge: {
    synced: 'Synchronisiert',
    syncing: 'Abgleich läuft…',
    stalled: 'Nicht synchronisiert',
    offline: 'Offline',
    pending: '{{number}} ausstehend',
    failed: '{{number}} fehl\u00adgeschlagen',
    receiving: 'Verlauf lädt: {{number}} %',
  },
  title: 'Abgleich',
  summary: {
    synced: 'Alles ist auf diesem Gerät und in deinem Konto gespeichert.',
    syncing: 'Deine Einträge sind auf diesem Gerät gespeichert und auf dem Weg in dein Konto.',
    stalled:
      'Deine Einträge sind auf diesem Gerät gespeichert. Die App versucht es von selbst erneut. Wenn das so bleibt, prüfe den freien Speicherplatz.',
    offline:
      'Der Server ist nicht erreichbar. Trag ruhig weiter ein: Alles bleibt auf diesem Gerät und wird später von selbst gesendet.',
    failed:
      'Der Server hat die folgenden Änderungen abgelehnt. Sie sind nur auf diesem Gerät gespeichert, bis du sie bearbeitest oder erneut sendest.',
    receiving: 'Dein Verlauf wird geladen. Du kannst währenddessen wie gewohnt eintragen.',
  },
  syncNow: 'Jetzt abgleichen',
  failed: {
    heading: 'Fehlgeschlagene Änderungen',
    retry: 'Erneut senden',
    retryAll: 'Alle erneut senden',
    edit: 'Bearbeiten',
    delete: 'Löschen',
    spoken: '{{action}}: {{entry}}',
    deleted: 'Eintrag gelöscht',
    deletion: 'Auf diesem Gerät gelöscht',
    partial: 'Du siehst die neuesten {{shown}} von {{total}}.',
    accountFull:
      'Dein Konto hat seine Grenze von {{limit}} MB erreicht. Lösche Einträge oder bitte den Betreiber deines Servers um mehr Platz und versuch es dann erneut.',
  },
  waiting: {
    heading: 'Noch nicht gesendet',
    refused: 'Der Server hat den Eintrag abgelehnt.',
    olderServer: 'Der Server braucht dafür ein Update. Danach wird der Eintrag von selbst gesendet.',
  },
  kept: {
    heading: 'Trotz Löschen behalten',
    notice: 'Ein Eintrag wurde auf einem Gerät gelöscht, aber später auf einem anderen geändert. Er bleibt erhalten.',
    text: 'Diese Einträge wurden auf einem Gerät gelöscht und später auf einem anderen geändert. Was nicht bleiben soll, lässt sich öffnen und erneut löschen.',
    show: 'Anzeigen',
    dismiss: 'Verstanden',
  },
  newerEntry: 'Eintrag aus einer neueren App',
  table: {
    Profile: 'Profil',
    DayLog: 'Tageswerte',
    Meal: 'Mahlzeit',
    MealItem: 'Lebensmittel einer Mahlzeit',
    OwnFood: 'Eigenes Lebensmittel',
    Correction: 'Korrigierte Zuordnung',
    Symptom: 'Symptom',
    Factor: 'Faktor',
    FactorValue: 'Eintrag zu einem Faktor',
    Dose: 'Einnahme',
    MedicinePlan: 'Einnahmeplan',
    DoseMark: 'Geplante Einnahme',
    Tolerance: 'Persönliche Verträglichkeit',
    Reintroduction: 'Wiedereinführung',
    ReintroCheck: 'Tageseintrag im Test',
    Phase: 'Ernährungsphase',
    Reminder: 'Erinnerung',
    Appointment: 'Termin',
    Question: 'Frage für den Arzttermin',
    Printout: 'Gedruckte Übersicht',
    TestResult: 'Befund',
    WordChoice: 'Auswahl, was weggelassen wird',
  },
  save: {
    failed:
      'Das konnte auf deinem Gerät nicht gespeichert werden. Prüfe den freien Speicherplatz und versuche es erneut.',
    deleted: 'Dieser Eintrag wurde gelöscht, vielleicht auf einem anderen Gerät. Lege ihn neu an, um ihn zu behalten.',
  },
  newRelease: {
    title: 'Eine neue Version ist bereit',
    text: 'Das Aktualisieren dauert nur einen Moment. Deine Einträge bleiben erhalten.',
    install: 'Jetzt aktualisieren',
  },
  homeScreen: {
    title: 'Leg das Tagebuch auf deinen Home-Bildschirm',
    text: 'Nach 7 Tagen ohne Besuch kann dieser Browser dich abmelden und Einträge löschen, die noch nicht synchronisiert sind. Wähle deshalb „Teilen“, dann „Zum Home-Bildschirm“ (am Mac „Zum Dock hinzufügen“), und melde dich dort an.',
    showKey: 'Meinen Schlüssel zeigen',
    dismiss: 'Verstanden',
  },
  gate: {
    elsewhere: {
      title: 'Dein Tagebuch ist in einem anderen Tab geöffnet',
      text: 'Mach dort weiter oder schließe den anderen Tab. Dann öffnet sich das Tagebuch hier von selbst.',
    },
    noStorage: {
      title: 'Dieses Fenster kann dein Tagebuch nicht speichern',
      text: 'In privaten Fenstern darf die App nichts speichern. Öffne diese Adresse in einem normalen Fenster. Ist es schon eines, erlaube dieser Seite, Daten zu speichern, oder aktualisiere deinen Browser.',
    },
    insecure: {
      title: 'Diese Adresse ist nicht sicher',
      text: 'Der Browser kann dein Tagebuch nur auf einer sicheren Seite speichern. Öffne die App über ihre https-Adresse oder über localhost.',
    },
  },
};
