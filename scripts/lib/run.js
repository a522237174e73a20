import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));

/** Keeps Expo's commands from calling its servers. */
export const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

export const say = (message) => console.log(`\n▸ ${message}`);

/** Runs a command in the project with its output shown, and rejects if it fails. */
export async function run(command, args, { env, ...options } = {}) {
  // On Windows npm and npx are batch files, which only a shell starts.
  const shell = process.platform === 'win32' && command.startsWith('np');
  const child = spawn(command, args, {
    cwd: ROOT,
    stdio: 'inherit',
    shell,
    env: { ...process.env, ...env },
    ...options,
  });
  const [code] = await once(child, 'exit');
  if (code !== 0) throw new Error(`${command} ${args[0]} failed`);
}

/** Runs the backend in this process, so that Ctrl+C reaches its clean shutdown. */
export function runBackend(flags) {
  process.argv.splice(2, Infinity, ...flags);
  return import('../../server/cli.js');
}
