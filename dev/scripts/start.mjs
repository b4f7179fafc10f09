// Usage: npm run dev [-- --lan]
import { readFileSync, writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { runWithEmulators } from './emulatorProcess.mjs';
import { LOOPBACK_HOST } from '../functions/emulators.js';

/** Writes a copy of the emulator configuration that listens on every interface; returns its path. */
function writeLanConfig() {
  const lanConfigPath = 'firebase.lan.json';
  const config = readFileSync('firebase.dev.json', 'utf8');
  writeFileSync(lanConfigPath, config.replaceAll(LOOPBACK_HOST, '0.0.0.0'));
  return lanConfigPath;
}

const { lan } = parseArgs({ options: { lan: { type: 'boolean' } } }).values;
runWithEmulators(
  `node dev/scripts/seed.mjs && expo start dev --go --host ${lan ? 'lan' : 'localhost'}`,
  lan ? writeLanConfig() : undefined,
);
