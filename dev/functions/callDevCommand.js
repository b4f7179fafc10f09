import { getFunctionUrl } from './emulators.js';

/** Runs one of DEV_COMMANDS in the Functions emulator on `host`. */
export async function callDevCommand(command, input, host) {
  const response = await fetch(getFunctionUrl('devCommands', host), {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ command, ...input }),
  });
  if (!response.ok) throw new Error(`Dev command ${command} failed with status ${response.status}`);
  return response.json();
}
