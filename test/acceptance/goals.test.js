import { screen } from '@testing-library/react-native';
import { openGoalsTab, setRecentSteps } from '../support/goalActions';
import { buildGoal } from '../support/goalFixtures';
import { openTab, pressControl, setUpApp } from '../support/setUpApp';

const app = setUpApp();

it('acceptance 6: extends a streak of 4 to 5 when 9,100 steps are synced today', async () => {
  setRecentSteps(app, [2000, 8000, 8400, 9900, 8100, 3000]);
  await openGoalsTab(app, [buildGoal()]);
  await pressControl('Connect health data');
  await screen.findByLabelText(/4-day streak/);

  setRecentSteps(app, [2000, 8000, 8400, 9900, 8100, 9100]);
  await app.restartApp();
  await openTab('Goals');

  expect(await screen.findByLabelText(/9,100 steps.*5-day streak/)).toBeOnTheScreen();
});

it.each([
  { todaySteps: 3000, expectedLabel: /3,000 steps.*0-day streak/, streak: 0 },
  { todaySteps: 9100, expectedLabel: /9,100 steps.*1-day streak/, streak: 1 },
])(
  'acceptance 7: shows a streak of $streak with $todaySteps steps after a missed day',
  async ({ todaySteps, expectedLabel }) => {
    setRecentSteps(app, [9000, 9000, 7999, todaySteps]);
    await openGoalsTab(app, [buildGoal()]);

    await pressControl('Connect health data');

    expect(await screen.findByLabelText(expectedLabel)).toBeOnTheScreen();
  },
);

it('acceptance 12: shows "Connect health data" on a steps goal when permission is denied', async () => {
  app.setFakeState('health', { isRequested: true, access: 'denied' });
  await openGoalsTab(app, [buildGoal()]);

  await pressControl(/Walk 8,000 steps/);

  await screen.findByText(/This goal fills in from your health data/);
  expect(screen.getByRole('button', { name: 'Connect health data' })).toBeOnTheScreen();
  expect(app.services.crashReporter.reportError).not.toHaveBeenCalled();
});
