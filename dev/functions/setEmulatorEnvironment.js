import { EMULATOR_ENVIRONMENT } from './emulators.js';

Object.assign(process.env, EMULATOR_ENVIRONMENT);
