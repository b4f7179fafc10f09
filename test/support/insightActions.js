import { openTab, pressControl } from './setUpApp';

/** Stores `changes` in a new account, runs its insight tasks, and signs in. */
export async function openAnalyzedAccount(app, changes) {
  const account = await app.backend.createAccount();
  await account.writeChanges(changes);
  await app.backend.runJob('updatePatterns', { uid: account.uid });
  await app.backend.runJob('createWeeklyInsight', { uid: account.uid });
  app.renderApp();
  await app.signIn(account);
  return account;
}

export async function openInsightsView(name) {
  await openTab('Insights');
  await pressControl(name, 'radio');
}
