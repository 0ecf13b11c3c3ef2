#!/usr/bin/env node
import { existsSync } from 'node:fs';

// A checkout builds what is missing or stale. The installed package is built already and has no build scripts.
const builder = new URL('../scripts/build/index.js', import.meta.url);
if (existsSync(builder)) {
  const { bringUpToDateOrExit } = await import(builder.href);
  const asksForHelp = process.argv.includes('--help') || process.argv.includes('-h');
  const pages = { demo: ['app', 'house'], serve: ['app'] }[asksForHelp ? '' : process.argv[2]] ?? [];
  await bringUpToDateOrExit(['install', ...pages, 'command']);
}

await import('../dist/main.js');
