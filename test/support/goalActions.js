import { screen } from '@testing-library/react-native';
import { getDeviceDate } from '@/shared/utils/device';
import { addDays } from '@morrow/functions/domain/dates';
import { saveGoal } from './goalFixtures';
import { openTab } from './setUpApp';

/** Signs in to a new account that has `goals`, and opens the Goals tab. Resolves to the account. */
export async function openGoalsTab(app, goals) {
  const account = await app.backend.createAccount();
  for (const goal of goals) await saveGoal(account, goal);
  app.renderApp();
  await app.signIn(account);
  await openTab('Goals');
  await screen.findByText(goals[0]?.title ?? 'Set a goal');
  return account;
}

/** Puts `stepCounts` in the fake health store, one for each date, ending with today. */
export function setRecentSteps(app, stepCounts) {
  const overrides = Object.fromEntries(
    stepCounts.map((steps, index) => [
      addDays(getDeviceDate(), index + 1 - stepCounts.length),
      { steps },
    ]),
  );
  app.setFakeState('health', { overrides });
}
