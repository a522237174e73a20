import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import { sessionAt } from '../../test/support/apiClient.js';
import { drawMenu, scanForm, scanMenu, scanResult } from '../../test/support/drawMenu.js';
import { completion, startModelServer } from '../../test/support/modelServer.js';
import { DATABASES, createStorage, startServer } from '../../test/support/server.js';
import { enqueueScan } from './queue.js';

const MENU = await drawMenu([
  ['Grilled chicken', 'with rice and tomatoes', '12.50'],
  ['Roast lamb', 'with potatoes', '16.00'],
]);
const verdictsOf = ({ resultJson }) => resultJson.dishes.map(({ original, verdict }) => `${original}: ${verdict}`);
const photosIn = (server) => server.db.selectFrom('scanPhotos').select('id').execute();
const upload = (account, image, context) => account.request('POST', '/scans', scanForm(image, context));

for (const database of DATABASES) {
  describe(`scans on ${database}`, () => {
    let server, account;
    before(async () => {
      server = await startServer({ database });
      account = await server.signUp();
    });
    after(() => server.stop());

    it('reads a menu for its owner alone, syncs the result and erases the photo', async () => {
      const { status, body } = await upload(account, MENU, { locale: 'en' });
      assert.deepEqual([status, body.status], [202, 'analysing']);
      assert.equal((await (await server.signUp()).request('GET', `/scans/${body.id}`)).status, 404);
      assert.equal((await account.request('GET', '/scans/%00')).status, 404);

      const scan = await scanResult(account, body.id);
      assert.deepEqual(verdictsOf(scan), ['Roast lamb: safe', 'Grilled chicken: avoid']);
      const { rows } = await account.pull();
      assert.deepEqual(rows.find(({ rowId }) => rowId === body.id).payload.resultJson, scan.resultJson);
      assert.deepEqual(await photosIn(server), []);
    });

    it('refuses what is no image or no context, and names it', async () => {
      const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
      for (const [image, context, expected] of [
        [Buffer.from('a text file'), {}, '400 not_an_image image'],
        [Buffer.from(svg), {}, '400 not_an_image image'],
        [null, {}, '400 bad_request image'],
        [MENU, '{"locale":', '400 bad_request context'],
        [MENU, { tolerances: 'all' }, '400 bad_request context.tolerances'],
      ]) {
        const { status, body } = await upload(account, image, context);
        assert.equal(`${status} ${body.error.code} ${body.error.message.split(':')[0]}`, expected);
      }
      assert.equal((await account.request('POST', '/scans', { image: 'x' })).status, 400);
      assert.deepEqual(await photosIn(server), []);
    });

    it('fails with "retake photo" on a file that breaks off', async () => {
      const { status, resultJson } = await scanMenu(account, MENU.subarray(0, 2000));
      assert.equal(status, 'failed');
      assert.match(resultJson.message, /retake photo/i);
    });

    it('is behind the paywall', async () => {
      const expired = await server.signUp();
      await expired.request('POST', '/billing/receipt', { store: 'local', receipt: 'expired' });
      assert.equal((await upload(expired, MENU)).status, 402);
    });

    it('holds three photos for one user, and erases them with the account', async () => {
      const user = await server.signUp();
      // Queued for later, so that none is read in the meantime.
      const later = Date.now() + 60_000;
      for (let n = 0; n < 3; n++) await enqueueScan(server.db, user.user.id, { photo: MENU, context: {} }, later);
      assert.equal((await upload(user, MENU)).status, 429);
      assert.equal((await photosIn(server)).length, 3);
      await user.request('DELETE', '/account');
      assert.deepEqual(await photosIn(server), []);
    });

    it('finishes a scan after a restart, and after its process died', async (t) => {
      const storage = await createStorage(database);
      const first = await startServer({ storage });
      const user = await first.signUp();
      const { body } = await upload(user, MENU);
      await first.stop();

      const second = await startServer({ storage });
      t.after(() => second.stop().then(storage.remove));
      const again = sessionAt(second.url, user.token);
      assert.equal((await scanResult(again, body.id)).status, 'done');

      // A claim that has run out is all that a killed process leaves behind.
      const context = { locale: 'en', profile: {}, tolerances: [], logs: [] };
      const { id } = await enqueueScan(second.db, user.user.id, { photo: MENU, context }, Date.now() + 60_000);
      await second.db.updateTable('scanQueue').set({ tries: 1 }).execute();
      second.clock.advance(61_000);
      assert.equal((await scanResult(again, id)).status, 'done');
    });
  });
}

describe('scans with a vision model', () => {
  let model, server, account;
  before(async () => {
    model = await startModelServer();
    server = await startServer({ env: model.env });
    account = await server.signUp();
  });
  after(() => Promise.all([server.stop(), model.stop()]));

  const dish = (
    printedName,
    printedDescription,
    translatedName,
    englishName,
    englishIngredients,
    englishDescription = '',
  ) => ({
    printedName,
    printedDescription,
    translatedName,
    englishName,
    englishDescription,
    englishIngredients,
    allergenMarks: [],
  });

  it('reads any language, while the code gives the verdicts', async () => {
    model.willReply(
      completion({
        language: 'el',
        allergenKey: [],
        dishes: [
          dish('Σπανακόρυζο', '', 'Orez cu spanac', 'Spinach with rice', ['spinach', 'rice']),
          dish('Αρνί', 'με πατάτες', 'Miel cu cartofi', 'Lamb', ['lamb', 'potatoes']),
        ],
      }),
      completion({ translations: ['Είναι φρέσκο;', 'Χωρίς σπανάκι;'] }),
    );
    const scan = await scanMenu(account, MENU, { locale: 'ro' });
    assert.deepEqual(verdictsOf(scan), ['Αρνί: safe', 'Σπανακόρυζο: avoid']);
    const { name, reason, waiterAskOriginal, foodIds } = scan.resultJson.dishes[1];
    assert.deepEqual(
      [name, reason, waiterAskOriginal, foodIds],
      ['Orez cu spanac', 'De evitat: spanac. Nu se poate scoate: spanac.', 'Χωρίς σπανάκι;', ['spinach', 'rice']],
    );

    const [{ messages, response_format: format }] = model.calls.map((call) => call.body);
    assert.match(messages[1].content[0].image_url.url, /^data:image\/jpeg;base64,/);
    // Either of these breaks llama.cpp's grammar.
    assert.doesNotMatch(JSON.stringify(format), /\\\\d|"maxLength":\d{4}/);
  });

  it('leads with a dish whose side can be left off, and lists no drink', async () => {
    const dishes = [
      dish('Κρασί', '', 'Red wine', 'Red wine', ['red wine']),
      dish('Κλέφτικο', '', 'Lamb', 'Lamb', ['lamb', 'lemon']),
      dish(
        'Κοτόπουλο',
        'με ρύζι και ελιές',
        'Chicken',
        'Chicken',
        ['chicken', 'rice', 'olives'],
        'with rice and olives',
      ),
    ];
    model.willReply(
      completion({ language: 'el', allergenKey: [], dishes }),
      completion({ translations: ['Χωρίς ελιές;', 'Κάτι άλλο;'] }),
    );
    const { resultJson } = await scanMenu(account, MENU);
    assert.deepEqual(
      resultJson.dishes.map(({ name, lead, leaveOff, remains, foodIds }) => [name, lead, leaveOff, remains, foodIds]),
      [
        ['Chicken', 'best', ['olives'], [], ['chicken', 'rice']],
        ['Lamb', null, [], ['lemon'], ['lamb']],
      ],
    );
  });

  it('counts a printed ingredient that the model leaves out of its list', async () => {
    model.willReply(
      completion({ language: 'it', allergenKey: [], dishes: [dish('Riso', 'con tonno', 'Rice', 'Rice', ['rice'])] }),
    );
    assert.deepEqual(verdictsOf(await scanMenu(account, MENU)), ['Riso: avoid']);
  });

  it('falls back on OCR when the model takes no images, or talks nonsense', async () => {
    const nonsense = completion({ language: 'xx', allergenKey: [], dishes: [dish('qq', '', 'qq', 'qq', ['zz'])] });
    for (const reply of [{ status: 500, body: {} }, nonsense]) {
      model.willReply(reply);
      assert.deepEqual(verdictsOf(await scanMenu(account, MENU)), ['Roast lamb: safe', 'Grilled chicken: avoid']);
    }
  });
});
