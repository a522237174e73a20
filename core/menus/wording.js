import { foodById, foodName } from '../foods/index.js';
import { ratingOf, troubleIn } from '../foods/judge.js';
import { joinWords, nameInSentence, nameList } from '../foods/sentences.js';
import { createTranslator } from '../wording/translator.js';
import de from './copy/de.js';
import en from './copy/en.js';
import ro from './copy/ro.js';

const MOST_NAMED = 4;

const translatorFor = createTranslator({ en, ro, de });

export const failureText = (failure, locale) => translatorFor(locale)(`failure.${failure}`);

/** The title in the user's language: a known dish's name, or else one made from the foods found in it. */
export function dishName({ original, translation, named, present, titleUnderstood }, language, menuLanguage) {
  if (language === menuLanguage || present.length === 0) return translation ?? original;
  if (translation) return translation;
  const t = translatorFor(language);
  // The dish comes first whatever the word order: "chicken risotto" is a risotto.
  const first =
    named.find((id) => ['dishes', 'sweets'].includes(foodById(id).category)) ?? (titleUnderstood && named[0]);
  if (!first)
    return t('dishWith', { foods: nameList((named.length > 0 ? named : present).slice(0, MOST_NAMED), language) });
  const others = named.filter((id) => id !== first).slice(0, MOST_NAMED);
  const name = foodName(first, language);
  return others.length > 0 ? t('nameWith', { first: name, others: nameList(others, language) }) : name;
}

function culpritText(id, { printed, verdicts, language, t }) {
  const name = nameInSentence(id, language);
  if (foodById(id).forms.length > 0 && !verdicts.has(id)) return t('reason.someKinds', { food: name });
  const worst = troubleIn(id, verdicts).filter(
    (part) => ratingOf(part, verdicts) === ratingOf(id, verdicts) && !printed.includes(part),
  );
  return worst.length > 0 ? t('reason.usually', { dish: name, foods: nameList(worst.slice(0, 3), language) }) : name;
}

/** @param {import('./rateDishes.js').Judgement} judgement */
export function dishReason(dish, { verdict, verdicts, personal, allergens }, language) {
  const t = translatorFor(language);
  const say = (key, ids) => ids.length > 0 && t(`reason.${key}`, { foods: nameList(ids, language) });
  const rated = (rating) => {
    const culprits = dish.present.filter((id) => ratingOf(id, verdicts) === rating).slice(0, MOST_NAMED);
    const texts = culprits.map((id) => culpritText(id, { printed: culprits, verdicts, language, t }));
    return texts.length > 0 && t(`reason.${rating}`, { foods: joinWords(texts, language) });
  };
  const words = dish.unknownWords.slice(0, MOST_NAMED).map((word) => t('quoted', { word }));
  const unrated = words.length > 0 && t('reason.unknownWords', { words: words.join(', ') });

  const sentences = {
    safe: [say('safe', dish.present)],
    moderate: [rated('moderate'), unrated],
    avoid: [rated('avoid')],
    unknown:
      dish.present.length === 0
        ? [t('reason.notUnderstood')]
        : [say('partly', dish.present), unrated || t('reason.doubtful')],
  };
  return [say('allergy', allergens), ...sentences[verdict], say('personal', personal)].filter(Boolean).join(' ');
}
