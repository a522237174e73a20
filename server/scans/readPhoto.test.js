import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import sharp from 'sharp';
import { ITALIAN_MENU, drawMenu } from '../../test/support/drawMenu.js';
import { readPhoto } from './readPhoto.js';

const read = (photo, language) => readPhoto(photo, language, new AbortController().signal);

// Each dish is [name, description, price, the foods in it].
const MENUS = {
  en: [
    'Mains',
    ['Roast chicken', 'Potatoes, carrots and thyme', '£14.50', 'chicken potato carrot thyme'],
    ['Grilled lamb', 'Spinach and rice', '£18.00', 'lamb spinach rice'],
    ['Duck breast', 'Red cabbage and orange', '£19.50', 'duck red-cabbage orange'],
    ['Smoked salmon', 'Cucumber, dill, lemon', '£12.00', 'smoked-salmon cucumber dill lemon'],
  ],
  ro: [
    ['Piept de pui', 'orez și dovlecei', '38 lei', 'chicken rice zucchini'],
    ['Păstrăv la grătar', 'cu mămăligă și lămâie', '46 lei', 'trout polenta lemon'],
    ['Sarmale', 'cu smântână', '42 lei', 'sarmale sour-cream'],
    ['Miel la cuptor', 'cartofi, spanac', '59 lei', 'lamb potato spinach'],
  ],
  de: [
    ['Hähnchenbrust', 'mit Reis und Brokkoli', '15,90', 'chicken rice broccoli'],
    ['Lammkeule', 'mit Kürbiswürfeln und Rosmarin', '21,50', 'lamb pumpkin rosemary'],
    ['Forelle', 'mit Kartoffeln, ohne Zitrone', '17,80', 'trout potato'],
    ['Putensteak', 'mit Sauerkraut', '14,20', 'turkey sauerkraut'],
  ],
  fr: [
    ['Poulet rôti', 'pommes de terre et romarin', '17 €', 'chicken potato rosemary'],
    ['Magret de canard', 'miel, abricots et épinards', '23 €', 'duck honey apricot spinach'],
    ['Truite', 'amandes et riz', '19 €', 'trout almond rice'],
    ['Lapin', 'à la moutarde', '21 €', 'rabbit mustard'],
  ],
  es: [
    ['Pollo asado', 'con arroz y pimientos', '11,50', 'chicken rice bell-pepper'],
    ['Cordero al horno', 'con patatas y pimienta', '16,00', 'lamb potato black-pepper'],
    ['Trucha', 'sin ajo, con jamón', '13,50', 'trout ham'],
    ['Conejo', 'con alcachofas', '14,00', 'rabbit artichoke'],
  ],
};

async function assertReads(language, look, assumed = language) {
  const menu = await read(
    await drawMenu(
      MENUS[language].map((row) => (typeof row === 'string' ? row : row.slice(0, 3))),
      look,
    ),
    assumed,
  );
  const expected = MENUS[language].filter(Array.isArray).map(([name, , , foods]) => `${name}: ${foods}`);
  assert.equal(menu.language, language);
  assert.deepEqual(
    menu.dishes.map(({ original, parts }) => `${original}: ${parts.map(({ foodId }) => foodId).join(' ')}`).sort(),
    expected.sort(),
  );
}

describe('reading a photo', { concurrency: 2 }, () => {
  it('doubts a dish that only its heading calls a soup', async () => {
    const rows = ['Suppen', ['Kürbis', 'mit Sahne', '5,90'], 'Hauptgerichte', ['Forelle', 'mit Reis', '17,80']];
    const { dishes } = await read(await drawMenu(rows), 'de');
    assert.deepEqual(
      dishes.map(({ original, doubtful }) => `${original}: ${doubtful}`),
      ['Kürbis: true', 'Forelle: false'],
    );
  });

  it('does not list a heading that is also a food as a dish', async () => {
    const rows = [
      'Curries',
      ['Lamb', 'with rice', '14.00'],
      'Ice creams',
      ['Pistachio', '', '4.00'],
      ['Coconut', '', '4.00'],
    ];
    const { dishes } = await read(await drawMenu(rows), 'en');
    assert.deepEqual(
      dishes.map(({ original, sectionFoods }) => `${original}: ${sectionFoods}`),
      ['Lamb: curry', 'Pistachio: ice-cream', 'Coconut: ice-cream'],
    );
  });

  it('keeps a capitalised description with its dish', () => assertReads('en', { font: 'sans-serif' }));
  it('reads a price that follows the description', () => assertReads('en', { layout: 'priceLast' }));
  it('reads light print on a dark page', () => assertReads('ro', { dark: true, layout: 'dotted' }));
  it('keeps two columns apart', () => assertReads('de', { columns: 2 }));
  it('finds the language of a centred menu', () => assertReads('fr', { layout: 'centred' }, 'de'));
  it('reads a menu set as a table', () => assertReads('es', { layout: 'table' }));
  it('levels a tilted page under a shadow', () => assertReads('es', { tilt: -12, shadow: true }));
  it('turns a page that lies on its side', () => assertReads('fr', { tilt: 90 }));

  it('fails on a blurred menu', async () => {
    const blurred = await sharp(await drawMenu(ITALIAN_MENU))
      .blur(14)
      .toBuffer();
    assert.equal((await read(blurred, 'it')).failure, 'unreadable');
  });

  it('fails on a page that is no menu, though it names a food', async () => {
    const letter = [
      'Dear tenant, the water will be turned off on Monday while',
      'the pipes in the cellar are being replaced by our workers.',
      'We are sorry for the trouble and have left some apples',
      'in the hall for you. Please keep the doors to the yard shut',
      'and call the office if you have any questions about this.',
    ];
    assert.equal((await read(await drawMenu(letter.map((line) => [line, '', ''])), 'en')).failure, 'unreadable');
  });

  it('says so of a menu in another language', async () => {
    const polish = [
      ['Żurek staropolski', 'z białą kiełbasą i jajkiem', '24,00'],
      ['Kotlet schabowy', 'ziemniaki, kapusta zasmażana', '39,00'],
      ['Pierogi ruskie', 'podawane ze śmietaną', '29,00'],
      ['Pizza wiejska', 'boczek, cebula, ogórek kiszony', '35,00'],
    ];
    assert.equal((await read(await drawMenu(polish), 'en')).failure, 'unsupported_language');
  });
});
