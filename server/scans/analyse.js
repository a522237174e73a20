import { FOOD_LANGUAGES } from '#core/foods/allNames.js';
import { rateDishes } from '#core/menus/rateDishes.js';
import { failureText } from '#core/menus/wording.js';
import { languageOf } from '#core/schema/choices.js';
import { within } from '../model/within.js';
import { readPhoto } from './readPhoto.js';
import { readWithModel, translateRequests } from './readWithModel.js';

const OCR_MS = 60_000;

export const failedScan = (failure, { locale }) => ({
  status: 'failed',
  resultJson: { dishes: [], failure, message: failureText(failure, locale) },
});

/** From a photo to a MenuScan's `status` and `resultJson`. Whoever reads the menu, the code gives the verdicts. */
export async function analysePhoto(photo, context, { model, signal }) {
  const menu =
    (model && (await readWithModel(model, photo, context, signal))) ??
    (await within(OCR_MS, signal, (limited) => readPhoto(photo, languageOf(context.locale), limited)));
  if (menu.failure) return failedScan(menu.failure, context);

  const { language } = menu;
  const rated = rateDishes(menu, context);
  const dishes = FOOD_LANGUAGES.includes(language) ? rated : await translateRequests(model, rated, language, signal);
  return { status: 'done', resultJson: { language, dishes } };
}
