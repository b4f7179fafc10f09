import { test } from './fixtures.mjs';
import {
  buildExperimentHistory,
  buildMagnesiumHistory,
  buildSupplementChange,
  SHUFFLED_SCHEDULE,
} from '../support/insightFixtures.mjs';

function scrollToText(page, text) {
  return page
    .getByText(text)
    .first()
    .evaluate((element) => element.scrollIntoView());
}

test('insights with history', async ({ page, preview }) => {
  await preview.openAccount({ historyDayCount: 90 });
  await preview.pressControl('Insights tab', 'tab');
  await preview.captureScreen('insights-weekly', 'days logged');
  await scrollToText(page, 'Earlier weeks');
  await preview.captureScreen('insights-weekly-earlier');

  await preview.pressControl('Charts', 'radio');
  await preview.captureScreen('insights-charts-30', 'Mood · 30 days');
  await preview.pressControl('7 days', 'radio');
  await scrollToText(page, 'Sleep · 7 days');
  await page.getByRole('img', { name: /^Steps/ }).click();
  await preview.captureScreen('insights-charts-7');
  await preview.pressControl('90 days', 'radio');
  await scrollToText(page, 'Sleep · 90 days');
  await page.getByRole('img', { name: /^Sleep/ }).hover();
  await page.mouse.down();
  await page.mouse.move(100, 300, { steps: 5 });
  await preview.captureScreen('insights-charts-90', /^\w{3} \d+ \w{3}$/);
  await page.mouse.up();

  await preview.pressControl('Patterns', 'radio');
  await preview.captureScreen('insights-patterns', 'What seems to matter');
  await preview.pressControl(/^Your sleep .* late screen time/);
  await preview.captureScreen('insights-pattern-sleep', 'Each dot is one day');
  await preview.pressControl('Back');
  await preview.pressControl(/^Your energy .* Magnesium/);
  await preview.captureScreen('insights-pattern', 'Each dot is one day');
  await preview.pressControl('Test it for 28 days');
  await preview.captureScreen('experiment-setup', 'What should it change?');
  await preview.pressControl(/not prescribed medication/, 'checkbox');
  await preview.pressControl('Start tomorrow');
  await preview.captureScreen('experiment-upcoming', 'Your plan');
  await preview.pressControl('Stop experiment');
  await preview.pressControl('Stop');
  await preview.captureScreen('experiment-stopped', 'Everything you logged is kept');
});

test('insights without data', async ({ preview }) => {
  await preview.openAccount();
  await preview.pressControl('Insights tab', 'tab');
  await preview.captureScreen('insights-empty', '0 of 21 days logged');
  await preview.pressControl('Charts', 'radio');
  await preview.captureScreen('insights-charts-empty', 'Your charts start with one check-in');
});

async function openPatterns({ backend, preview }, changes) {
  const [account] = await Promise.all([backend.createAccount(), preview.openApp()]);
  await account.writeChanges(changes);
  await backend.runJob('updatePatterns', { uid: account.uid });
  await preview.signIn(account);
  await preview.pressControl('Insights tab', 'tab');
  await preview.pressControl('Patterns', 'radio');
}

test('patterns that could be chance', async ({ backend, preview }) => {
  const getEnergy = (index) => [2, 4, 3, 5, 1, 3, 2][index % 7];
  await openPatterns({ backend, preview }, buildMagnesiumHistory({ getEnergy }));
  await preview.captureScreen('insights-patterns-chance', 'Nothing reliable yet');
  await preview.pressControl(/^Your energy .* Magnesium/);
  await preview.captureScreen('insights-pattern-chance', 'Each dot is one day');
});

test('experiment progress', async ({ backend, preview }) => {
  await openPatterns({ backend, preview }, buildExperimentHistory({ elapsedDayCount: 11 }));
  await preview.captureScreen('insights-patterns-gate', '11 of 21 days logged');
  await preview.pressControl(/^Does Magnesium/);
  await preview.captureScreen('experiment-progress', 'Your plan');
});

test('experiment result', async ({ backend, preview }) => {
  const getEnergy = (index) =>
    [2, 3, 3, 2, 4][index % 5] + Number(SHUFFLED_SCHEDULE[index - 1] ?? 0);
  await openPatterns(
    { backend, preview },
    buildExperimentHistory({ elapsedDayCount: 31, getEnergy }),
  );
  await preview.pressControl(/^Does Magnesium/);
  await preview.captureScreen('experiment-result', 'Likely between');
});

test('two days of data', async ({ backend, preview }) => {
  await openPatterns({ backend, preview }, buildMagnesiumHistory({ schedule: [true, false] }));
  await preview.pressControl('Charts', 'radio');
  await preview.captureScreen('insights-charts-first-days', 'Energy · 7 days');
});

test('a daily supplement with a long name', async ({ backend, preview }) => {
  const name = 'Magnesium bisglycinate with vitamin B6 and taurine, slow release, evening dose';
  await openPatterns({ backend, preview }, [
    ...buildMagnesiumHistory({ schedule: Array(25).fill(true) }),
    buildSupplementChange('magnesium', { name }),
  ]);
  await preview.captureScreen('insights-patterns-daily', 'nothing to compare it with');
  await preview.pressControl(/^Test it/);
  await preview.setFakeState('network', { isOnline: false });
  await preview.captureScreen('experiment-setup-offline', 'You need a connection');
});
