import { focusManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';
import { setUpDeviceClock } from '../support/alarmActions';
import { openAnalyzedAccount, openInsightsView } from '../support/insightActions';
import { buildExperimentHistory, buildMagnesiumHistory } from '../support/insightFixtures.mjs';
import { openTab, pressControl, setUpApp } from '../support/setUpApp';

const app = setUpApp();

it('points to a weekly card from the Journal until it is read', async () => {
  await openAnalyzedAccount(app, buildMagnesiumHistory());

  await pressControl('Your week is ready to read');
  await screen.findByText('7 days logged');
  await openTab('Journal');

  await waitFor(() => expect(screen.queryByText('Your week')).toBeNull());
});

it('charts the first day of data', async () => {
  await openAnalyzedAccount(app, buildMagnesiumHistory({ schedule: [true] }));

  await openInsightsView('Charts');

  expect(await screen.findByLabelText(/^Energy · 7 days: 2 on/)).toBeOnTheScreen();
});

it('starts an experiment on a supplement that has nothing to compare it with', async () => {
  await openAnalyzedAccount(app, buildMagnesiumHistory({ schedule: Array(25).fill(true) }));
  await openInsightsView('Patterns');

  await pressControl('Test it: Magnesium');
  await pressControl('Mood', 'radio');
  await pressControl(/not prescribed medication/, 'checkbox');
  await pressControl('Start tomorrow');

  await screen.findByText('Your plan');
  expect(
    screen.getByRole('heading', { name: 'Does Magnesium change your mood?' }),
  ).toBeOnTheScreen();
});

it('asks for the confirmation before it starts an experiment', async () => {
  await openAnalyzedAccount(app, buildMagnesiumHistory());
  await openInsightsView('Patterns');
  await pressControl(/the day after Magnesium/);
  await pressControl('Test it for 28 days');

  await pressControl('Start tomorrow');

  expect(await screen.findByText(/^First tick the box/)).toBeOnTheScreen();
});

it('stops an experiment while offline', async () => {
  await openAnalyzedAccount(app, buildExperimentHistory({ elapsedDayCount: 3 }));
  await openInsightsView('Patterns');
  await pressControl(/Does Magnesium change your energy/);
  app.setFakeState('network', { isOnline: false });

  await pressControl('Stop experiment');
  await pressControl('Stop');

  expect(await screen.findByRole('heading', { name: 'Stopped early' })).toBeOnTheScreen();
});

describe('when a month begins offline', () => {
  setUpDeviceClock();

  it('keeps the charts', async () => {
    await openAnalyzedAccount(app, buildMagnesiumHistory());
    await openInsightsView('Charts');
    await screen.findByLabelText(/^Energy · 30 days: 29 days recorded/);
    app.setFakeState('network', { isOnline: false });

    jest.setSystemTime(new Date('2025-07-01T08:00'));
    act(() => focusManager.onFocus());

    expect(await screen.findByLabelText(/^Energy · 30 days: 8 days recorded/)).toBeOnTheScreen();
  });
});
