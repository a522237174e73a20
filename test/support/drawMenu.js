import sharp from 'sharp';

const WIDTH = 1400;
const MARGIN = 80;
const LINE = 44;

/** A row is a heading, or a dish as `[name, description, price]`, of which the last two may be empty. */
export const ITALIAN_MENU = [
  'Antipasti',
  ['Bruschetta', 'pomodoro, aglio e basilico', '6,50'],
  ['Prosciutto crudo e melone', '', '11,00'],
  'Secondi',
  ['Pollo alla griglia', 'con patate e zucchine', '14,00'],
  ['Agnello al forno', 'con carote, finocchi e spinaci', '18,50'],
  ['Tonno alla griglia', 'con olive e capperi', '19,00'],
  ['Specialità della nonna', '', '13,00'],
  'Dolci',
  ['Tiramisù', '', '6,00'],
];

const escaped = (words) => words.replace(/&/g, '&amp;').replace(/</g, '&lt;');
const print = (words, x, y, size, attributes = '') =>
  words ? `<text x="${x}" y="${y}" font-size="${size}" ${attributes}>${escaped(words)}</text>` : '';

// Each gives the lines of one dish, as functions of their baseline.
const LAYOUTS = {
  list: ([name, description, price], left, right) => [
    (y) => print(name, left, y, 32, 'font-weight="bold"') + print(price, right, y, 32, 'text-anchor="end"'),
    description && ((y) => print(description, left, y - 4, 27)),
  ],
  priceLast: ([name, description, price], left, right) => [
    description && ((y) => print(name, left, y, 32, 'font-weight="bold"')),
    (y) => print(description || name, left, y, 30) + print(price, right, y, 30, 'text-anchor="end"'),
  ],
  centred: (dish, left, right) =>
    dish.map(
      (words, at) => words && ((y) => print(words, (left + right) / 2, y, at ? 27 : 32, 'text-anchor="middle"')),
    ),
  dotted: ([name, description, price], left) => [
    (y) => print(`${name} ${'.'.repeat(60 - name.length)} ${price}`, left, y, 30),
    description && ((y) => print(description, left, y - 4, 26)),
  ],
  table: ([name, description, price], left, right) => [
    (y) =>
      print(name, left, y, 30) +
      print(description, left + 520, y, 28) +
      print(price, right, y, 30, 'text-anchor="end"'),
  ],
};

function column(rows, layout, left, right) {
  let [y, svg] = [MARGIN, ''];
  for (const row of rows) {
    const lines = typeof row === 'string' ? [(at) => print(row, left, at + 6, 50)] : LAYOUTS[layout](row, left, right);
    y += typeof row === 'string' ? 50 : 26;
    for (const line of lines.filter(Boolean)) svg += line((y += LINE));
  }
  return { svg, bottom: y };
}

/** A JPEG of a menu, with `tilt` in degrees and a `shadow` across it as in a photo. */
export async function drawMenu(rows, { layout = 'list', columns = 1, font = 'serif', dark, tilt = 0, shadow } = {}) {
  const [width, each] = [WIDTH / columns, Math.ceil(rows.length / columns)];
  const drawn = Array.from({ length: columns }, (_, at) =>
    column(rows.slice(at * each, (at + 1) * each), layout, at * width + MARGIN, (at + 1) * width - MARGIN / 2),
  );
  const height = Math.max(...drawn.map(({ bottom }) => bottom)) + 2 * MARGIN;
  const [paper, ink] = dark ? ['#23302b', '#f2efe4'] : ['#f7f2e6', '#2a2320'];
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${height}" font-family="${font}">
    <linearGradient id="shadow"><stop stop-opacity="0.65"/><stop offset="1" stop-opacity="0"/></linearGradient>
    <rect width="100%" height="100%" fill="${paper}"/><g fill="${ink}">${drawn.map((part) => part.svg).join('')}</g>
    ${shadow ? '<rect width="100%" height="100%" fill="url(#shadow)"/>' : ''}</svg>`;
  return sharp(Buffer.from(svg)).rotate(tilt, { background: paper }).jpeg({ quality: 80 }).toBuffer();
}

/** The body of POST /scans. */
export function scanForm(image, context = {}) {
  const form = new FormData();
  form.append('context', typeof context === 'string' ? context : JSON.stringify(context));
  if (image) form.append('image', new Blob([image], { type: 'image/jpeg' }), 'menu.jpg');
  return form;
}

/** Polls until the scan has ended. */
export async function scanResult(account, id) {
  for (;;) {
    const { body } = await account.request('GET', `/scans/${id}`);
    if (body.status !== 'analysing') return body;
    await new Promise((resolve) => setTimeout(resolve, 50));
  }
}

export const scanMenu = async (account, image, context) =>
  scanResult(account, (await account.request('POST', '/scans', scanForm(image, context))).body.id);
