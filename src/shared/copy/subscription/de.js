export default {
  banner: {
    trial_one: 'Probezeit: noch {{count}} Tag',
    trial_other: 'Probezeit: noch {{count}} Tage',
    expired: 'Probezeit oder Abo abgelaufen. Dein Tagebuch bleibt kostenlos',
  },
  standing: {
    none: 'Kein Abo',
    trial: 'Kostenlos testen bis {{date}}',
    active: 'Dein Abo ist aktiv',
    expired: 'Deine Probezeit oder dein Abo ist abgelaufen',
    free: 'Auf diesem Server ist alles kostenlos',
  },
  paywall: {
    title: 'Abo',
    unlocks: 'Ein Abo umfasst Assistent, Speisekarten-Scans, Einblicke und Wieder\u00adeinführungen.',
    alwaysFree: 'Tagebuch, Lebensmittel\u00adsuche, Arzt\u00advorbereitung und alle Exporte bleiben kostenlos.',
    locked: {
      assistant: 'Für den Assistenten brauchst du ein Abo',
      menuScan: 'Für Speisekarten-Scans brauchst du ein Abo',
      reports: 'Für Einblicke brauchst du ein Abo',
      reintroductions: 'Für Wiedereinführungen brauchst du ein Abo',
    },
    included: 'Enthalten',
    features: {
      assistant: { title: 'Assistent', text: 'Antworten, die deine Verträglichkeiten kennen' },
      menuScan: { title: 'Speisekarten-Scans', text: 'Was du bestellen und wonach du fragen kannst' },
      reports: { title: 'Einblicke', text: 'Muster pro Woche und Monat' },
      reintroductions: { title: 'Wiedereinführungen', text: 'Ein Lebensmittel über einige Tage testen' },
    },
    choosePlan: 'Abo wählen',
    plan: { monthly: 'Monatlich', yearly: 'Jährlich' },
    renewal: { monthly: 'Eine Zahlung im Monat', yearly: 'Eine Zahlung im Jahr' },
    subscribe: 'Abonnieren',
    restore: 'Kauf wiederherstellen',
    noCharge: 'Dieser Server nutzt eine Testabrechnung. Es wird nichts berechnet.',
    bought: 'Danke. Alles ist freigeschaltet.',
    restored: 'Dein Kauf wurde wiederhergestellt.',
    nothingToRestore: 'Auf diesem Gerät wurde kein früherer Kauf gefunden.',
    price: { monthly: '{{price}} im Monat', yearly: '{{price}} im Jahr' },
    renews:
      'Du zahlst über dein Store-Konto ({{store}}). Das Abo verlängert sich automatisch, wenn du es dort nicht spätestens 24 Stunden vor Ablauf kündigst.',
    terms: 'Nutzungsbedingungen',
    noPrices: 'Die Preise ließen sich nicht laden. Prüfe deine Verbindung und ob dieses Handy im Store angemeldet ist.',
    loadPrices: 'Preise neu laden',
    pending: 'Der Store wartet auf deine Zahlung oder eine Freigabe. Danach wird alles freigeschaltet.',
    unconfirmed:
      'Dein Kauf ist erfolgt, wir konnten ihn aber noch nicht bestätigen. Du zahlst nicht doppelt. Tippe gleich auf „Kauf wiederherstellen“ oder öffne die App später noch einmal.',
    lapsed:
      'Der Store hat ein früheres Abo gefunden, das nicht aktiv ist. Versuche es noch einmal oder sieh im Store nach.',
    elsewhere: {
      either: 'Abonniere in der Handy-App',
      apple: 'Abonniere in der iPhone-App',
      google: 'Abonniere in der Android-App',
      text: 'Melde dich dort mit diesem Konto an. Dein Abo gilt dann auch hier.',
    },
    noStore: {
      title: 'Hier lassen sich noch keine Abos kaufen',
      text: 'Mit diesem Server ist kein App-Store verbunden. Frag den Betreiber nach einem Zugang.',
    },
    local: { title: 'Testabrechnung', expired: 'Jetzt ablaufen lassen', trial: 'Probezeit neu starten' },
  },
  stores: { apple: 'App Store', google: 'Google Play' },
  manage: 'Abo ändern oder kündigen',
  failure: {
    receipt_in_use:
      'Das Abo auf diesem Handy gehört zu einem anderen Tagebuch-Konto. Melde dich mit diesem Konto an, um es zu nutzen.',
    store_silent: 'Der Store antwortet nicht. Versuche es in ein paar Minuten noch einmal.',
    bad_receipt:
      'Der Store hat diesen Kauf nicht bestätigt. Falls etwas abgebucht wurde, bitte den Store um eine Erstattung.',
    unknown: 'Der Store konnte das nicht abschließen. Prüfe Verbindung und Zahlungsart und versuche es noch einmal.',
  },
};
