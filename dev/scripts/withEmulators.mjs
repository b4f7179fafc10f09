// Usage: node withEmulators.mjs <command> [arguments]
import { runWithEmulators } from './emulatorProcess.mjs';

const [command, ...commandArguments] = process.argv.slice(2);
runWithEmulators(
  [command, ...commandArguments.map((argument) => JSON.stringify(argument))].join(' '),
);
