import { analyzeEntry } from './analyzeEntry.js';

export const memoryJobs = [{ name: 'analyzeEntry', run: analyzeEntry }];
