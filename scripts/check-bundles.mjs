// Checks the production bundles that `expo export --source-maps` has written to dist/.
import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';

const MAX_BYTECODE_BYTES = 8_000_000;

function readExportedJson(path) {
  return JSON.parse(readFileSync(`dist/${path}`, 'utf8'));
}

for (const platform of ['ios', 'android']) {
  const { bundle } = readExportedJson('metadata.json').fileMetadata[platform];
  const { sources } = readExportedJson(`${bundle}.map`);
  const { size } = statSync(`dist/${bundle}`);

  assert.ok(sources.includes('/src/App.jsx'), `${platform} source map must list /src/App.jsx`);
  assert.deepEqual(
    sources.filter((source) => /^\/(dev|test)\//.test(source)),
    [],
  );
  assert.ok(
    size <= MAX_BYTECODE_BYTES,
    `${platform} bytecode must be <= ${MAX_BYTECODE_BYTES} bytes, received ${size}`,
  );
  console.log(`${platform}: ${(size / 1e6).toFixed(2)} MB of bytecode, no dev/ file`);
}
