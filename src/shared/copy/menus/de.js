export default {
  title: 'Speisekarte',
  start: {
    title: 'Fotografiere eine Seite der Karte',
    text: 'Flach halten, gutes Licht, bildfüllend. Du bekommst die Gerichte für dich sortiert, samt Fragen an die Bedienung.',
  },
  camera: 'Foto aufnehmen',
  retake: 'Foto neu aufnehmen',
  library: 'Aus der Galerie wählen',
  privacy: 'Das Foto wird vom Server gelöscht, sobald es gelesen ist.',
  openSettings: 'Einstellungen öffnen',
  offline: {
    title: 'Du bist offline',
    text: 'Zum Lesen einer Karte braucht es eine Verbindung. Die Lebensmittelsuche funktioniert weiter.',
  },
  sending: { title: 'Foto wird gesendet', text: 'Schritt 1 von 2' },
  reading: {
    title: 'Karte wird gelesen',
    text: 'Schritt 2 von 2. Du kannst diese Seite verlassen und zurückkommen.',
    offline: 'Das Ergebnis kommt, sobald du wieder online bist.',
  },
  notSent: 'Das Foto wurde nicht gesendet',
  problem: {
    unreadable: {
      title: 'Keine Speisekarte erkannt',
      text: 'Halte die Seite flach und in gutes Licht, und fülle das Bild mit den Gerichten.',
    },
    unsupported_language: {
      title: 'Diese Sprache lässt sich hier nicht lesen',
      text: 'Dieser Server liest Karten auf Englisch, Rumänisch, Deutsch, Italienisch, Französisch und Spanisch. Ist es eine davon, versuch es mit einem schärferen Foto.',
    },
    notAnImage: {
      title: 'Diese Datei lässt sich nicht als Bild öffnen',
      text: 'Wähle ein JPEG oder PNG, oder nimm ein Foto auf.',
    },
    cameraDenied: {
      title: 'Die Kamera ist nicht erlaubt',
      text: 'Erlaube sie in den Einstellungen oder wähle ein Foto aus der Galerie.',
    },
    cameraFailed: {
      title: 'Die Kamera hat kein Foto geliefert',
      text: 'Versuch es noch einmal oder wähle ein Foto aus der Galerie.',
    },
  },
  found_one: '{{count}} Gericht gefunden',
  found_other: '{{count}} Gerichte, die besten für dich zuerst',
  newScan: 'Neuer Scan',
  guidance: 'Nur zur Orientierung',
  confirm:
    'Karten nennen nicht jede Zutat, und ein Scan kann Wörter übersehen. Frag deshalb immer bei der Bedienung nach.',
  noneSafe:
    'Hier ist nichts eindeutig verträglich für dich. Karten nennen nicht jede Zutat, und ein Scan kann Wörter übersehen. Frag deshalb immer bei der Bedienung nach.',
  group: {
    best: 'Am besten bestellen',
    closest: 'Passt noch am ehesten',
    safe: 'Für dich verträglich',
    moderate: 'In Maßen',
    unknown: 'Erst nachfragen',
    avoid: 'Besser meiden',
  },
  allergenCodes:
    'Der Scan kann Allergen-Nummern und -Buchstaben übersehen oder falsch lesen, Symbole liest er nicht. Prüfe sie selbst und nenne der Bedienung deine Allergie.',
  onlyClosest:
    'In jedem erkannten Gericht bleibt etwas, das du meiden solltest, oder eines deiner Allergene. In diesen bleibt am wenigsten.',
  noDishes: {
    title: 'Keine Gerichte auf dieser Seite',
    text: 'Hier stehen wohl nur Getränke. Scanne eine Seite mit Speisen.',
  },
  withChanges: 'Mit Änderungen: {{verdict}}',
  foods: {
    label: 'Das wird eingetragen',
    hint: '„?“ heißt: steht nicht eindeutig auf der Karte. Tippe etwas an, um es ab- oder auszuwählen.',
    unsure: '{{name}}, nicht sicher',
    edit: 'Lebensmittel oder Zeit ändern',
  },
  askWaiter: 'Frag die Bedienung',
  add: 'Ins Tagebuch eintragen',
  added: 'Für heute eingetragen: {{name}}',
  removed: 'Aus dem Tagebuch entfernt: {{name}}',
};
