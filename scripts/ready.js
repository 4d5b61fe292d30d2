// Usage: node scripts/ready.js [--build]. Brings the checkout up to date, doing only what is missing or stale.
import { buildApp, buildServer, install } from './checkout.js';

install();
if (process.argv.includes('--build')) {
  await buildServer();
  await buildApp();
}
