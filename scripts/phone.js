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

say(`Scan the QR code with a phone on the same network. The app will use ${address}.
  An iPhone needs an Expo account; see docs/phone.md.`);
try {
  await run('npx', ['expo', 'start', '--lan'], { env });
} finally {
  // Expo's terminal swallows Ctrl+C, so the backend would otherwise outlive it.
  process.kill(process.pid, 'SIGINT');
}
