// npm runs this after any install in the checkout, and when another project installs it from git.
// Only the second needs a build, and there npm was started from elsewhere.
import { realpathSync } from 'node:fs';
import { join, sep } from 'node:path';
import { buildApp, buildServer, install, root } from './checkout.js';

if (!join(realpathSync(process.env.INIT_CWD ?? root), sep).startsWith(root)) {
  install();
  await buildServer();
  await buildApp();
}
