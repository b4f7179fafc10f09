import { spawn } from 'node:child_process';
import { PROJECT_ID } from '../functions/emulators.js';

/** Runs the shell `command` while the emulators are up, and exits with its exit code. */
export function runWithEmulators(command, configPath = 'firebase.dev.json') {
  const firebaseArguments = [
    'emulators:exec',
    '--project',
    PROJECT_ID,
    '--config',
    configPath,
    command,
  ];
  const child = spawn('firebase', firebaseArguments, {
    stdio: 'inherit',
    env: {
      ...process.env,
      METADATA_SERVER_DETECTION: 'none',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
    },
  });

  // Ctrl-C reaches the whole process group. This process stays until the emulators have stopped.
  process.on('SIGINT', () => {});
  child.on('exit', (exitCode) => process.exit(exitCode ?? 1));
  child.on('error', (error) => {
    throw new Error('Could not start "firebase". Install the Firebase CLI; see README.md.', {
      cause: error,
    });
  });
}
