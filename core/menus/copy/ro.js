export default {
  quoted: '„{{word}}”',
  nameWith: '{{first}} cu {{others}}',
  without: 'fără {{food}}',
  reason: {
    safe: 'Tot ce apare în meniu este sigur pentru tine: {{foods}}.',
    avoid: 'De evitat: {{foods}}.',
    moderate: 'Cu moderație: {{foods}}.',
    usually: '{{dish}} (de obicei cu {{foods}})',
    someKinds: '{{food}} (în funcție de sortiment)',
    personal: 'Am ținut cont de toleranța ta la {{foods}}.',
    notUnderstood: 'Ingredientele nu au putut fi stabilite.',
    partly: 'Am recunoscut: {{foods}}.',
    unknownWords: 'Fără evaluare: {{words}}.',
    doubtful: 'Poate conține mai mult decât s-a putut citi.',
    reaction: 'Ai notat o reacție la: {{foods}}.',
    leaveOff: 'Cere fără: {{foods}}.',
    remains: 'Nu se poate scoate: {{foods}}.',
    unreadMarks: 'Marcajele pentru alergeni nu au putut fi descifrate. Verifică-le în meniu.',
    allergy: 'În profilul tău apare o alergie la: {{foods}}.',
  },
  failure: {
    unreadable:
      'Nu s-a putut citi niciun meniu. Refă fotografia: ține pagina dreaptă, în lumină bună, cât să umple cadrul.',
    unsupported_language:
      'Meniul pare scris într-o limbă pe care acest server nu o citește. Citește engleză, română, germană, italiană, franceză și spaniolă. Dacă este în una dintre ele, refă fotografia.',
  },
};
