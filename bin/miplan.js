#!/usr/bin/env node
import { existsSync } from 'node:fs';

const bundle = new URL('../server/dist/miplan.js', import.meta.url);

if (existsSync(bundle)) {
  await import(bundle.href);
} else {
  console.error('miplan has not been built yet. Run: npm run build');
  process.exitCode = 1;
}
