export default {
  urgentExtra:
    'If you were prescribed an adrenaline pen, use it as your doctor told you. Do not wait for an answer here.',
  whenToCall:
    'If you or someone with you struggles to breathe, swallow or speak, is swelling up, feels faint or is quickly getting worse, call 112 (in the EU) or your local emergency number now.',
  guarded: {
    otherwise: 'If none of that applies:',
    unknown: 'I do not know the word “{{word}}”.',
    askAgain: 'For a rating, ask about the food alone, such as “{{food}}?”',
    ideas: 'Here are some ideas for a meal:',
    foods: 'You could try {{foods}}.',
  },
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
    reaction:
      'You can react to a food whatever its rating. Log the meal and the symptom, and tell your doctor if it is strong or new.',
    onlyHistamine:
      'Ratings are about histamine alone. They say nothing of raw or spoiled food, pregnancy or children: ask a doctor about those.',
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
  },
  day: {
    nothing: 'Your journal has nothing for {{date}}.',
    symptoms: 'On {{date}} you logged:',
    noSymptoms: 'You logged no symptom on {{date}}.',
    symptom: '{{name}}, {{level}} of 5 ({{time}})',
    about: 'about {{time}}',
    allDay: 'all day',
    earlier: 'began on an earlier day',
    meals: 'Your meals:',
    mealsBefore: 'Meals in the 24 hours before the strongest symptom:',
    mealsLater: 'Meals later that day:',
    noMeals: 'No meal is logged in the 24 hours before the strongest symptom.',
    avoid: '{{name}} (rated avoid)',
    sleepHours: 'Hours of sleep: {{value}}.',
    stress: 'Stress: {{value}} of 5.',
    period: 'You had your period.',
    noProof: 'One day cannot show a cause.',
  },
  figures: {
    standingOut: 'Since {{date}}, this stands out:',
    amongFoods: 'Of the foods above, this stands out since {{date}}:',
    onDay: 'Of what that day held, this stands out since {{date}}:',
    compared: 'Since {{date}}:',
    nothing: 'Nothing stands out from chance since {{date}}.',
    noProof: 'These are counts, not causes. A reintroduction test or your doctor can tell you more.',
    recorded: 'Also recorded on that day:',
    toTest: 'Worth testing next: {{name}}. {{reason}}',
    nothingToTest:
      'There is no food to suggest now. It takes 14 logged days, a couple of calm ones, and no test or strict phase under way.',
    noChange: 'I found no diet phase or medicine of that name to compare.',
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
    none: 'I found nothing for that which suits you. A dietitian can help you keep your diet varied.',
    noMore: 'Those are all the ideas that I have. The Foods tab lists more to choose from.',
  },
  topic: {
    crisis:
      'I am sorry that it is this hard. Please talk to someone now: a person you trust, your doctor or a crisis line. If you might hurt yourself, call 112 in the EU, or your local emergency number.',
    allergy:
      'A histamine rating says nothing about allergies. Do not eat or test a food that you are allergic to, and ask your doctor about related ones. List your allergies under Doctor prep, About you, and I will warn of them and leave them out of my suggestions.',
    unwell:
      'I am sorry that you feel unwell. I cannot treat symptoms: follow the plan that your doctor gave you, and call them if it is strong, new or getting worse.',
    diet: 'A strict diet is meant to be short and supervised. If you eat only a few foods or are losing weight, see your doctor or a dietitian soon. Reintroductions help you win foods back, one at a time.',
    reintroduce:
      'Open the food under Foods and choose “Start a reintroduction”. You try a small portion for 3 to 7 days and check in daily. Never test a food at home that gave you a severe reaction or that you are allergic to.',
    lookUp: 'Today shows each day’s meals: go back with the arrows, or tap the magnifier to search for a food.',
    medical:
      'I cannot diagnose, or advise on medicines and supplements. Please ask your doctor or pharmacist. Doctor prep can turn your journal into a summary and questions for them.',
    leftovers:
      'Histamine builds up as food sits, above all in fish and meat, and reheating does not remove it. Cool and freeze leftovers at once, and thaw them quickly.',
    restaurant:
      'Scan the menu and I will rank its dishes for you. Plain, freshly cooked food is the easiest choice: ask for sauces on the side, and about stock, vinegar and marinades.',
    histamine:
      'Histamine is a messenger that your body makes, and it also builds up in aged, fermented and stored food. The enzyme DAO breaks it down in the gut; in MCAS, mast cells release it too readily. Only a doctor can tell whether either applies to you.',
    thanks: 'You are welcome.',
    standsOut: 'Insights looks at your longer journal, and shows what stands out from chance.',
    factor:
      'Food is not the only thing that people react to: many report heat, cold, stress, exercise, short sleep or their cycle. Record it each day, and Insights will compare your days with and without it.',
    nextTest:
      'Insights suggests a food to test once your journal supports one. Never test a food at home that gave you a severe reaction.',
    change:
      'Your journal can compare the days before and since a diet phase or a medicine began. That shows what changed, and not why, so go through it with your doctor before you change a medicine.',
    unknown:
      'I did not understand that. I can tell you whether a food suits you, what to have instead, what to eat for a meal, what came before a bad day, what stands out, and what to test next. For symptoms and medicines, please ask your doctor.',
  },
};
