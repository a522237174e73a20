import { runBackend } from './lib/run.js';

await import('./build.js');
await runBackend(['--local', ...process.argv.slice(2)]);
