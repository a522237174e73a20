// Bundles the app for iOS and Android, which catches imports that only the web accepts.
import { EXPO_ENV, run } from './lib/run.js';

// Hermes's compiler is not published for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];

await run(
  'npx',
  ['expo', 'export', '--platform', 'ios', '--platform', 'android', '--output-dir', '.cache/phone-bundles', ...bytecode],
  { env: { ...EXPO_ENV, CI: '1' } },
);
