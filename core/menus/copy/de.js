export default {
  quoted: '„{{word}}“',
  nameWith: '{{first}} mit {{others}}',
  without: 'ohne {{food}}',
  reason: {
    safe: 'Alles Genannte ist für dich verträglich: {{foods}}.',
    avoid: 'Besser meiden: {{foods}}.',
    moderate: 'Nur in Maßen: {{foods}}.',
    usually: '{{dish}} (enthält meist: {{foods}})',
    someKinds: '{{food}} (je nach Sorte)',
    personal: 'Deine eigene Verträglichkeit zählt hier: {{foods}}.',
    notUnderstood: 'Die Zutaten ließen sich nicht ermitteln.',
    partly: 'Erkannt: {{foods}}.',
    unknownWords: 'Nicht bewertet: {{words}}.',
    doubtful: 'Es kann mehr enthalten, als zu lesen war.',
    reaction: 'Du hast eine Reaktion vermerkt auf: {{foods}}.',
    leaveOff: 'Weglassen: {{foods}}.',
    remains: 'Lässt sich nicht weglassen: {{foods}}.',
    unreadMarks: 'Die Allergenkennzeichnung ließ sich nicht entziffern. Prüfe sie auf der Karte.',
    allergy: 'In deinem Profil steht eine Allergie gegen: {{foods}}.',
  },
  failure: {
    unreadable: 'Es war keine Speisekarte zu lesen. Mach das Foto neu: Seite flach halten, gutes Licht, bildfüllend.',
    unsupported_language:
      'Die Karte scheint in einer Sprache zu sein, die dieser Server nicht liest. Er liest Englisch, Rumänisch, Deutsch, Italienisch, Französisch und Spanisch. Ist es eine davon, mach das Foto neu.',
  },
};
