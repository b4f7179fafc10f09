import { test } from './fixtures.mjs';

// A skeleton that pulses never gives two equal screenshots.
test.use({ contextOptions: { reducedMotion: 'reduce' } });

test('tracking screens without cached documents', async ({ preview }) => {
  const alarmReads = await preview.holdReads('alarms');
  const goalReads = await preview.holdReads('goals');
  const itemReads = await preview.holdReads('calendarItems');
  const cardReads = await preview.holdReads('weeklyInsights');
  const patternReads = await preview.holdReads('patterns');
  const logReads = await preview.holdReads('dailyLogs');
  const sampleReads = await preview.holdReads('healthSamples');
  await preview.openAccount();

  await preview.pressControl('Set alarm');
  await preview.captureLoadStates('alarm', alarmReads);
  await preview.pressControl('Back');
  await preview.pressControl('Goals tab', 'tab');
  await preview.captureLoadStates('goals', goalReads);

  await preview.pressControl('Insights tab', 'tab');
  await preview.captureLoadStates('insights-weekly', cardReads);
  await preview.pressControl('Charts', 'radio');
  await preview.captureLoadStates('insights-charts', logReads);
  await preview.pressControl('Calendar tab', 'tab');
  await preview.captureLoadStates('calendar-items', itemReads);
  await preview.pressControl('Insights tab', 'tab');
  await preview.pressControl('Patterns', 'radio');
  await preview.captureLoadStates('insights-patterns', patternReads);

  await preview.pressControl('Journal tab', 'tab');
  await preview.pressControl('Settings');
  await preview.pressControl(/^Health data/);
  await preview.captureLoadStates('health', sampleReads);
});
