export default {
  quoted: '“{{word}}”',
  nameWith: '{{first}} with {{others}}',
  without: 'without {{food}}',
  reason: {
    safe: 'Everything listed is safe for you: {{foods}}.',
    avoid: 'To avoid: {{foods}}.',
    moderate: 'Moderate: {{foods}}.',
    usually: '{{dish}} (usually with {{foods}})',
    someKinds: '{{food}} (depending on the kind)',
    personal: 'Your own tolerance counts for {{foods}}.',
    notUnderstood: 'Its ingredients could not be worked out.',
    partly: 'Recognised: {{foods}}.',
    unknownWords: 'Not rated: {{words}}.',
    doubtful: 'There may be more in it than could be read.',
    reaction: 'You marked a reaction to: {{foods}}.',
    leaveOff: 'Ask to leave off: {{foods}}.',
    remains: 'Cannot be left off: {{foods}}.',
    unreadMarks: 'Its allergen marks could not be worked out. Check them on the menu.',
    allergy: 'Your profile lists an allergy to: {{foods}}.',
  },
  failure: {
    unreadable: 'No menu could be read. Retake photo: hold the page flat, in good light, and fill the frame with it.',
    unsupported_language:
      'This menu seems to be in a language that this server cannot read. It reads English, Romanian, German, Italian, French and Spanish. If it is in one of those, retake photo.',
  },
};
