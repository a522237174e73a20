import { networkInterfaces } from 'node:os';
import { ensureInstalled } from './lib/install.js';
import { EXPO_ENV, run, runBackend, say } from './lib/run.js';

const address =
  process.env.HOST ??
  Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
if (!address) {
  console.error('This computer is on no network that a phone could join. Connect it to Wi-Fi, or set HOST.');
  process.exit(1);
}

await ensureInstalled();
process.env.HOST = address;
process.env.PORT ??= '3000';
const backend = `http://${address}:${process.env.PORT}`;
await runBackend(['--local']);

say(`Scan the QR code with a phone on the same network. The app will use ${backend}.`);
try {
  await run('npx', ['expo', 'start', '--lan'], { env: { ...EXPO_ENV, EXPO_PUBLIC_API_URL: backend } });
} finally {
  // Expo's terminal swallows Ctrl+C, so the backend would otherwise outlive it.
  process.kill(process.pid, 'SIGINT');
}
