import { test } from './fixtures.mjs';

test('coach styles', async ({ preview }) => {
  await preview.openAccount();
  await preview.pressControl('Coach: Supportive friend');
  await preview.pressControl(/Executive/, 'radio');
  await preview.captureScreen('coach-styles', 'Three late calls');
});

test('crisis help', async ({ preview }) => {
  await preview.openAccount();
  await preview.enterText('Journal entry', "I don't want to be alive anymore.");
  await preview.pressControl('Send');
  await preview.captureScreen('crisis-reply', "I'm really glad you told me");

  await preview.pressControl('More ways to get help');
  await preview.captureScreen('crisis-help', 'Find a helpline');
  await preview.pressControl(/Change the country/);
  await preview.captureScreen('crisis-country', 'Another country');
});
