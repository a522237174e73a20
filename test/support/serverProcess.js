import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { clientOf } from './apiClient.js';

export const CLI = fileURLToPath(new URL('../../server/cli.js', import.meta.url));

/**
 * Runs a command until it prints an address. By default that is the real server on a free port.
 * `stop` sends it a signal and gives its exit code.
 */
export async function spawnServer(env, { command = [process.execPath, CLI, '--local'], cwd } = {}) {
  const child = spawn(command[0], command.slice(1), {
    cwd,
    env: { ...process.env, PORT: '0', HOST: '127.0.0.1', DATABASE_URL: '', TRUST_PROXY: 'loopback', ...env },
  });
  const closed = once(child, 'close');
  let output = '';
  child.stderr.on('data', (chunk) => (output += chunk));
  const url = await new Promise((resolve, reject) => {
    child.stdout.on('data', (chunk) => {
      output += chunk;
      const address = /http:\/\/\S+:\d+(?=\s)/.exec(output);
      if (address) resolve(address[0]);
    });
    closed.then(() => reject(new Error(`The server did not start:\n${output}`)), reject);
  });

  return {
    url,
    pid: child.pid,
    output: () => output,
    ...clientOf(url),
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      return (await closed)[0];
    },
  };
}
