import { screen, waitFor } from '@testing-library/react-native';
import { formatDate } from '@/shared/utils/dateFormats';
import { getDeviceDate } from '@/shared/utils/device';
import { addMonths, getMonth } from '@morrow/functions/domain/dates';
import { loadGoalSummaries } from '@morrow/functions/goals/loadGoalSummaries';
import { openGoalsTab, setRecentSteps } from '../support/goalActions';
import { buildGoal, buildManualGoal } from '../support/goalFixtures';
import { enterText, pressControl, setUpApp } from '../support/setUpApp';

const app = setUpApp();

function waitForStoredGoals(account, expectedGoals) {
  return waitFor(async () =>
    expect(await loadGoalSummaries(account, getDeviceDate())).toMatchObject(expectedGoals),
  );
}

describe('goals', () => {
  it('shows a goal that is added and completed offline, and stores it on reconnect', async () => {
    const account = await openGoalsTab(app, []);
    app.setFakeState('network', { isOnline: false });

    await pressControl('Set a goal');
    await pressControl('Tick off myself', 'radio');
    await enterText('Name', 'Stretch');
    await pressControl('Save goal');
    await pressControl('Stretch, done today', 'checkbox');
    await screen.findByLabelText(/1-day streak/);
    app.setFakeState('network', { isOnline: true });

    await waitForStoredGoals(account, [{ title: 'Stretch', currentStreak: 1 }]);
  });

  it('completes a past date from the calendar', async () => {
    const date = `${addMonths(getMonth(getDeviceDate()), -1)}-15`;
    const account = await openGoalsTab(app, [buildManualGoal()]);

    await pressControl(/Stretch/);
    await pressControl('Previous month');
    await pressControl(formatDate(date, 'weekdayDayMonth'), 'checkbox');

    await waitForStoredGoals(account, [{ metDates: [date] }]);
  });

  it('stores a changed target together with the previous one', async () => {
    const account = await openGoalsTab(app, [buildGoal()]);

    await pressControl(/Walk 8,000 steps/);
    await pressControl('Edit goal');
    await enterText('Steps a day', '10.000');
    await pressControl('Save goal');

    await waitForStoredGoals(account, [{ target: 10_000, previousTargets: [{ target: 8000 }] }]);
  });

  it('restores an archived goal', async () => {
    const account = await openGoalsTab(app, [buildManualGoal({ archived: true })]);

    await pressControl(/Stretch/);
    await pressControl('Restore goal');

    await waitForStoredGoals(account, [{ archived: false }]);
  });

  it('deletes a goal after confirmation', async () => {
    await openGoalsTab(app, [buildManualGoal()]);

    await pressControl(/Stretch/);
    await pressControl('Delete goal');
    await pressControl('Delete');

    expect(await screen.findByText('Set a goal')).toBeOnTheScreen();
  });
});

describe('health data', () => {
  it('updates a streak from the health store while offline', async () => {
    setRecentSteps(app, [100, 9000, 9100]);
    await openGoalsTab(app, [buildGoal()]);
    await screen.findByText('Connect health data');
    app.setFakeState('network', { isOnline: false });

    await pressControl('Connect health data');

    expect(await screen.findByLabelText(/2-day streak/)).toBeOnTheScreen();
  });

  it('explains how to grant access when connecting finds no data', async () => {
    app.setFakeState('health', { readOutcome: 'empty' });
    await openGoalsTab(app, [buildGoal()]);

    await pressControl('Connect health data');

    expect(await screen.findByText('Open Apple Health')).toBeOnTheScreen();
  });

  it('opens the privacy policy when Health Connect starts the app for it', async () => {
    app.services.health.addRationaleListener = jest.fn().mockImplementationOnce((listener) => {
      listener();
    });

    app.renderApp();

    expect(await screen.findByRole('heading', { name: /^Privacy/ })).toBeOnTheScreen();
  });
});
