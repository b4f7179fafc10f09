import { callDevCommand } from '../functions/callDevCommand.js';

console.log('Seeding the test accounts');
await callDevCommand('seedTestAccounts');
