import { join } from 'node:path';
import { ROOT, runBackend, say } from './lib/run.js';

await import('./build.js');

// The demo never touches a real journal, whatever the shell has set.
process.env.DATA_DIR = join(ROOT, '.data-demo');
delete process.env.DATABASE_URL;

// Loaded only now, because it needs the packages that the build installs.
const { ensureDemoAccount } = await import('./lib/demoAccount.js');
const key = await ensureDemoAccount();
say(`Open the address below and sign in with this private key. Its six months are generated.\n\n  ${key}\n`);
await runBackend(['--local', ...process.argv.slice(2)]);
