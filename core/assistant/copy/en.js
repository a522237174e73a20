export default {
  urgentExtra:
    'If you were prescribed an adrenaline pen, use it as your doctor told you. Do not wait for an answer here.',
  rating: {
    safe: '{{name}}: rated safe for you.',
    moderate: '{{name}}: rated moderate for you, so keep to a small portion.',
    avoid: '{{name}}: rated avoid for you.',
    unrated: '{{name}}: the list gives no rating, so watch how you feel after it.',
  },
  ratingWord: { safe: 'safe', moderate: 'moderate', avoid: 'avoid', unrated: 'unrated' },
  without: '{{name}} without {{foods}}',
  source: {
    own: 'That is your personal tolerance, which replaces the list’s “{{listRating}}”.',
    ownAndList: 'Your personal tolerance and the list agree.',
    ownParts: 'That follows from your personal tolerances; the list alone says “{{listRating}}”.',
  },
  allergy: 'Take care: your profile lists an allergy to {{foods}}, which a histamine rating does not cover.',
  cured:
    'Smoking, curing, pickling, drying and canning tend to raise histamine. The list does not have that form, so treat it as unrated. What follows is for the plain food.',
  ratedFresh: 'What follows is for the freshly made food.',
  caution: {
    symptoms: 'If you feel this way now and it is strong or getting worse, get medical help without waiting.',
    reaction:
      'You can react to a food whatever its rating. Log the meal and the symptom, and get medical help if it is strong or getting worse.',
    onlyHistamine:
      'Ratings are about histamine alone. They say nothing of raw or spoiled food, or of what is safe in pregnancy or for a child: ask a doctor about those.',
  },
  group: { safe: 'Safe: {{foods}}.', moderate: 'Moderate: {{foods}}.', avoid: 'Avoid: {{foods}}.' },
  reason: {
    ingredients: 'It is usually made with {{foods}}.',
    like: 'The list rates it like {{food}}.',
    none: 'The list knows of nothing against it.',
    unknown: 'The list gives no reason beyond how people have tolerated it.',
  },
  journal: {
    eaten_one: 'You logged it on {{count}} of the last 14 days.',
    eaten_other: 'You logged it on {{count}} of the last 14 days.',
    finding: 'From your journal since {{date}} – {{finding}}',
  },
  instead: { some: 'You could try instead: {{foods}}.', none: 'I know of nothing similar that is rated safe for you.' },
  unrated: {
    food: 'I have no rating for “{{name}}”, which does not mean that it is safe.',
    near: 'Did you mean: {{foods}}?',
    advice: 'If it is a dish, ask me about its ingredients. You can also log it as free text and watch how you feel.',
  },
  badDays: {
    nothingLogged:
      'Your journal has nothing from the last 14 days. Log meals and symptoms for a few days, then ask again.',
    logged_one: 'You logged {{count}} of the last 14 days.',
    logged_other: 'You logged {{count}} of the last 14 days.',
    none: 'None had a symptom of 4 or more.',
    some_one: '{{count}} was a bad day, with a symptom of 4 or more ({{dates}}).',
    some_other: '{{count}} were bad days, with a symptom of 4 or more ({{dates}}).',
    noPattern: 'Nothing in your journal stands out from chance so far. Insights shows the counts, and what would help.',
    standingOut: 'In your journal since {{date}}, this stands out:',
    noProof: 'These are counts, not causes. A reintroduction test or your doctor can tell you more.',
  },
  tolerances: {
    own: 'Your personal tolerances.',
    more: 'The tolerance map shows all of them.',
    none: 'You have not set any personal tolerances yet. You can do that on a food’s page.',
    list: 'In all, {{avoided}} foods on the list are rated avoid for you. Most are aged, fermented, cured or no longer fresh. Ask me about any of them by name.',
  },
  ideas: {
    any: 'Some meals in which every food is rated safe for you:',
    breakfast: 'For breakfast, with every food rated safe for you:',
    lunch: 'For lunch, with every food rated safe for you:',
    dinner: 'For dinner, with every food rated safe for you:',
    snack: 'As a snack, with every food rated safe for you:',
    fresh: 'Make it fresh, since histamine builds up as food sits.',
    none: 'I found nothing for that which is rated safe for you. A dietitian can help you keep your diet varied.',
  },
  topic: {
    crisis:
      'I am sorry that it is this hard. Please talk to someone now: a person you trust, your doctor or a crisis line. If you might hurt yourself, call 112 in the EU, or your local emergency number.',
    allergy:
      'A histamine rating says nothing about allergies. Do not eat or test a food that you are allergic to, and ask your doctor about related ones. List your allergies under Doctor prep, About you, and I will warn of them and leave them out of my suggestions.',
    unwell:
      'I am sorry that you feel unwell. I cannot treat symptoms: follow the plan that your doctor gave you, and call them if it is strong, new or getting worse. $t(terms:urgentCare)',
    diet: 'A strict diet is meant to be short and supervised. If you eat only a few foods or are losing weight, see your doctor or a dietitian soon. Reintroductions help you win foods back, one at a time.',
    reintroduce:
      'Open the food under Foods and choose “Start a reintroduction”. You try a small portion for 3 to 7 days and check in daily. Never test a food at home that gave you a severe reaction or that you are allergic to.',
    lookUp: 'Today shows each day’s meals: go back with the arrows, or tap the magnifier to search for a food.',
    medical:
      'I cannot diagnose, or advise on medicines and supplements. Please ask your doctor or pharmacist. Doctor prep can turn your journal into a summary and questions for them. $t(terms:urgentCare)',
    leftovers:
      'Histamine builds up as food sits, above all in fish and meat, and reheating does not remove it. Cool and freeze leftovers at once, and thaw them quickly.',
    restaurant:
      'Scan the menu and I will rank its dishes for you. Plain, freshly cooked food is the easiest choice: ask for sauces on the side, and about stock, vinegar and marinades.',
    histamine:
      'Histamine is a messenger that your body makes, and it also builds up in aged, fermented and stored food. The enzyme DAO breaks it down in the gut; in MCAS, mast cells release it too readily. Only a doctor can tell whether either applies to you.',
    thanks: 'You are welcome.',
    unknown:
      'I cannot answer that one. I can tell you whether a food suits you and why, what to have instead, what to eat for a meal, and what came before your bad days. For symptoms and medicines, please ask your doctor. $t(terms:urgentCare)',
  },
};
