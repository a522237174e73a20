import { foodName, partsWithin } from '../foods/index.js';
import { ratingOf } from '../foods/judge.js';
import { joinWords, nameInSentence, nameList } from '../foods/sentences.js';
import { isOwnId, nameOfFood } from '../meals/ownFoods.js';
import { createTranslator } from '../wording/translator.js';
import de from './copy/de.js';
import en from './copy/en.js';
import ro from './copy/ro.js';
import { dependsOnKind } from './dishKinds.js';

const MOST_NAMED = 4;

const translatorFor = createTranslator({ en, ro, de });

export const failureText = (failure, locale) => translatorFor(locale)(`failure.${failure}`);

/** The title in the user's language where that says the same, and otherwise as printed. */
export function dishName({ original, translation, literal, parts }, language, menuLanguage) {
  if (translation) return translation;
  if (language === menuLanguage || !literal) return original;
  const [first, ...others] = parts.filter(({ inTitle }) => inTitle).map(({ foodId }) => foodId);
  const name = foodName(first, language);
  if (others.length === 0) return name;
  return translatorFor(language)('nameWith', { first: name, others: nameList(others, language) });
}

/** "Pizza without tomato, without ham", which the journal's reader takes apart again. */
export function nameWithout(foodId, leftOut, language) {
  const t = translatorFor(language);
  const lacking = leftOut.map((id) => t('without', { food: nameInSentence(id, language) }));
  return `${foodName(foodId, language)} ${lacking.join(', ')}`;
}

function culpritText({ foodId, rating, trouble }, { printed, verdicts, language, nameOf, t }) {
  const name = nameOf(foodId);
  if (dependsOnKind(foodId, verdicts)) return t('reason.someKinds', { food: name });
  const worst = trouble.filter((id) => ratingOf(id, verdicts) === rating && !printed.includes(id));
  return worst.length > 0 ? t('reason.usually', { dish: name, foods: nameList(worst, language) }) : name;
}

/** @param {import('./orders.js').Order} order @param {import('./guest.js').Guest} guest */
export function dishReason({ dish, parts, verdict, allergens, reactions, leaveOff, remains }, guest) {
  const { language, verdicts, ownFoods } = guest;
  const t = translatorFor(language);
  const nameOf = (id) => (isOwnId(id) ? nameOfFood(id, language, ownFoods) : nameInSentence(id, language));
  const say = (key, names) => names.length > 0 && t(`reason.${key}`, { foods: joinWords(names, language) });
  const list = (key, ids) => say(key, ids.map(nameOf));
  const printed = parts.map(({ foodId }) => foodId);
  const culprits = parts
    .filter(({ rating }) => rating === verdict)
    .slice(0, MOST_NAMED)
    .map((part) => culpritText(part, { printed, verdicts, language, nameOf, t }));
  const words = dish.unknownWords.slice(0, MOST_NAMED).map((word) => t('quoted', { word }));
  const unrated = words.length > 0 && t('reason.unknownWords', { words: words.join(', ') });
  const personal = [...verdicts.keys()].filter((id) =>
    parts.some((part) => part.personal && partsWithin(part.foodId).includes(id)),
  );

  const sentences = {
    safe: [list('safe', printed)],
    moderate: [say('moderate', culprits), unrated],
    avoid: [say('avoid', culprits), leaveOff.length > 0 && unrated],
    unknown:
      parts.length === 0 ? [t('reason.notUnderstood')] : [list('partly', printed), unrated || t('reason.doubtful')],
  };
  const otherReactions = reactions.filter((id) => !personal.includes(id));
  return [
    list('allergy', allergens),
    guest.hasAllergy && dish.unreadMarks && t('reason.unreadMarks'),
    ...sentences[verdict],
    list('personal', personal),
    list('reaction', otherReactions),
    list('leaveOff', leaveOff),
    list('remains', remains),
  ]
    .filter(Boolean)
    .join(' ');
}
