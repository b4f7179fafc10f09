import { screen, within } from '@testing-library/react-native';
import { openAnalyzedAccount, openInsightsView } from '../support/insightActions';
import { buildMagnesiumHistory, SHUFFLED_SCHEDULE } from '../support/insightFixtures.mjs';
import { openTab, setUpApp } from '../support/setUpApp';

const app = setUpApp();

it('acceptance 8: shows the empty state with a days counter below 21 days of data', async () => {
  await openAnalyzedAccount(
    app,
    buildMagnesiumHistory({ schedule: SHUFFLED_SCHEDULE.slice(0, 20) }),
  );

  await openTab('Insights');

  expect(
    await screen.findByText('Keep journaling — patterns appear after about 3 weeks of data'),
  ).toBeOnTheScreen();
  expect(screen.getByText('20 of 21 days logged')).toBeOnTheScreen();
});

it('acceptance 9: shows a pattern with its lag and confidence after the pattern job', async () => {
  await openAnalyzedAccount(app, buildMagnesiumHistory());

  await openInsightsView('Patterns');

  const pattern = await screen.findByRole('button', {
    name: /Your energy tends to be 2.0 higher the day after Magnesium/,
  });
  expect(within(pattern).getByText('Next day')).toBeOnTheScreen();
  expect(within(pattern).getByText('Low confidence')).toBeOnTheScreen();
});
