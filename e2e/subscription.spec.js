import { startServer } from '../test/support/server.js';
import { startGooglePlay } from '../test/support/stores/googlePlay.js';
import { expect, expectAccessible, test } from './support/fixtures.js';

test('a browser says where to subscribe, and shares what the phone bought', async ({ openDevice }) => {
  const store = await startGooglePlay(Date);
  const server = await startServer({ local: false, env: store.env });
  try {
    const account = await server.signUp({ profile: { locale: 'de' } });
    const page = await openDevice(account, { url: server.url, path: '/subscription' });
    await expect(page.getByText('Abonniere in der Android-App')).toBeVisible();
    await expect(page.getByRole('button', { name: 'Abonnieren' })).toHaveCount(0);

    const receipt = await store.receiptOf(store.sell(account.user.id));
    await account.request('POST', '/billing/receipt', { store: 'google', receipt });
    await page.reload();
    await expect(page.getByText('Dein Abo ist aktiv')).toBeVisible();
    await expect(page.getByRole('button', { name: 'Google Play' })).toBeVisible();
    await expectAccessible(page);
  } finally {
    await server.stop().then(store.stop);
  }
});
