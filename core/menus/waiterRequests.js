import { nameList } from '../foods/sentences.js';

// The foods follow a colon, where no language needs an article or a case for them.
const REQUESTS = {
  en: {
    allergy: 'I am allergic to: FOODS.',
    without: 'I have a food intolerance. Could you make this without: FOODS?',
    instead: 'I have a food intolerance and need to avoid: FOODS. What could you offer instead?',
    kind: 'I have a food intolerance. Which kind is this exactly, and is it fresh: FOODS?',
    ingredients: 'I have a food intolerance. What exactly is in this, including any sauce, stock or marinade?',
    fresh: 'Is this freshly made today, with no vinegar, stock, marinade or sauce that is not on the menu?',
  },
  ro: {
    allergy: 'Am alergie la: FOODS.',
    without: 'Am o intoleranță alimentară. Îl puteți pregăti fără: FOODS?',
    instead: 'Am o intoleranță alimentară și trebuie să evit: FOODS. Ce îmi puteți oferi în schimb?',
    kind: 'Am o intoleranță alimentară. Ce sortiment folosiți și cât de proaspăt este: FOODS?',
    ingredients: 'Am o intoleranță alimentară. Ce conține exact, inclusiv sosul, supa de bază sau marinada?',
    fresh: 'Este pregătit proaspăt astăzi, fără oțet, supă de bază, marinadă sau vreun sos care nu apare în meniu?',
  },
  de: {
    allergy: 'Ich bin allergisch gegen: FOODS.',
    without: 'Ich habe eine Unverträglichkeit. Könnten Sie Folgendes weglassen: FOODS?',
    instead: 'Ich habe eine Unverträglichkeit und muss Folgendes meiden: FOODS. Was könnten Sie stattdessen anbieten?',
    kind: 'Ich habe eine Unverträglichkeit. Welche Sorte ist das genau, und wie frisch ist sie: FOODS?',
    ingredients: 'Ich habe eine Unverträglichkeit. Was genau ist darin, auch in Soße, Brühe oder Marinade?',
    fresh:
      'Wird das heute frisch zubereitet, ohne Essig, Brühe, Marinade oder eine Soße, die nicht auf der Karte steht?',
  },
  it: {
    allergy: 'Ho un’allergia a: FOODS.',
    without: 'Ho un’intolleranza alimentare. Potete prepararlo senza: FOODS?',
    instead: 'Ho un’intolleranza alimentare e devo evitare: FOODS. Che cosa mi consigliate in alternativa?',
    kind: 'Ho un’intolleranza alimentare. Di che tipo è esattamente, ed è fresco: FOODS?',
    ingredients: 'Ho un’intolleranza alimentare. Che cosa contiene esattamente, compresi salse, brodo o marinatura?',
    fresh: 'È preparato fresco oggi, senza aceto, brodo, marinatura o salse non indicate nel menù?',
  },
  fr: {
    allergy: 'Je suis allergique à : FOODS.',
    without: 'J’ai une intolérance alimentaire. Pourriez-vous le préparer sans : FOODS ?',
    instead: 'J’ai une intolérance alimentaire et je dois éviter : FOODS. Que me proposez-vous à la place ?',
    kind: 'J’ai une intolérance alimentaire. De quelle sorte s’agit-il, et est-ce frais : FOODS ?',
    ingredients:
      'J’ai une intolérance alimentaire. Que contient ce plat exactement, y compris sauce, bouillon ou marinade ?',
    fresh: 'Est-ce préparé aujourd’hui, sans vinaigre, bouillon, marinade ni sauce qui ne figure pas sur la carte ?',
  },
  es: {
    allergy: 'Tengo alergia a: FOODS.',
    without: 'Tengo una intolerancia alimentaria. ¿Podrían prepararlo sin: FOODS?',
    instead: 'Tengo una intolerancia alimentaria y debo evitar: FOODS. ¿Qué me pueden ofrecer en su lugar?',
    kind: 'Tengo una intolerancia alimentaria. ¿De qué tipo es exactamente, y es fresco: FOODS?',
    ingredients: 'Tengo una intolerancia alimentaria. ¿Qué lleva exactamente, incluidos salsa, caldo o adobo?',
    fresh: '¿Está recién hecho hoy, sin vinagre, caldo, adobo ni salsas que no figuren en la carta?',
  },
};

/**
 * Every request starts with the guest's allergies, since a menu does not print all that a dish holds.
 * @param {{kind: keyof typeof REQUESTS.en, foodIds?: string[], allergies: string[]}} request
 */
export function waiterRequest({ kind, foodIds = [], allergies }, language) {
  const say = (key, ids) => REQUESTS[language][key].replace('FOODS', () => nameList(ids, language));
  return [allergies.length > 0 && say('allergy', allergies), say(kind, foodIds)].filter(Boolean).join(' ');
}
