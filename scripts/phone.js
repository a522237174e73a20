import { createRequire } from 'node:module';
import { networkInterfaces } from 'node:os';
import { ensureInstalled } from './lib/install.js';
import { EXPO_ENV, run, runBackend, say } from './lib/run.js';

const host =
  process.env.HOST ||
  Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
if (!host) {
  console.error('This computer is on no network that a phone could join. Connect it to Wi-Fi, or set HOST.');
  process.exit(1);
}

await ensureInstalled();
process.env.HOST = host;
const { address } = await runBackend(['--local']);

const env = {
  ...EXPO_ENV,
  // Offline, Expo ignores its account, and Expo Go on an iPhone opens nothing without one.
  EXPO_OFFLINE: process.env.EXPO_OFFLINE || EXPO_ENV.EXPO_OFFLINE,
  // Otherwise most screens are fetched from this computer when first opened, which fails in airplane mode.
  EXPO_NO_METRO_LAZY: '1',
  EXPO_PUBLIC_API_URL: address,
};

const [sdk] = createRequire(import.meta.url)('expo/package.json').version.split('.');
say(`Scan the QR code with a phone on the same network. The app will use ${address}.
  It needs Expo Go for SDK ${sdk}, which may not be the one in the app stores.
  Android: install it from https://expo.dev/go
  iPhone: install it from https://sign.expo.dev, and sign in to Expo as docs/phone.md describes.`);
try {
  await run('npx', ['expo', 'start', '--lan'], { env });
} finally {
  // Expo's terminal swallows Ctrl+C, so the backend would otherwise outlive it.
  process.kill(process.pid, 'SIGINT');
}
