import { readMenu } from '#core/menus/readMenu.js';
import { readRows } from './ocr.js';
import { evenlyLitPage, levelledPng } from './pageImage.js';

// A phone held flat over a table often records the wrong way up.
const TURNS = [0, 90, 270, 180];
const UPRIGHT_WORDS = 15;

/** Reads in the user's language first, and again in the menu's own if that turns out to be another. */
async function readUpright(png, language, signal) {
  const first = readMenu(await readRows(png, language, signal), language);
  if (first.language === language || first.legibleWords === 0) return first;
  return readMenu(await readRows(png, first.language, signal), first.language);
}

/** The built-in reader. @returns {Promise<ReturnType<typeof readMenu>>} */
export async function readPhoto(photo, language, signal) {
  const page = await evenlyLitPage(photo);
  let menu;
  for (const turn of TURNS) {
    menu = await readUpright(await levelledPng(page, turn), language, signal);
    if (menu.failure !== 'unreadable' || menu.legibleWords >= UPRIGHT_WORDS) break;
  }
  return menu;
}
