import { ensureWebApp } from './lib/webApp.js';

// npm runs this after every install too, but sets the variable only when it packs: for `npm pack`, and for an
// install from a git URL, where no other script runs.
if (process.env.npm_package_resolved) await ensureWebApp();
