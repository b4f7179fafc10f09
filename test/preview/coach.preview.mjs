import { expect } from '@playwright/test';
import { test } from './fixtures.mjs';

test('the coach and crisis help', async ({ preview, page }) => {
  await preview.openAccount();
  await preview.enterText('Journal entry', "I don't want to be alive anymore.");
  await preview.pressControl('Send');
  await preview.captureScreen('crisis-reply', "I'm really glad you told me");
  await expect(page.getByRole('button', { name: 'Call 116 123' })).toBeInViewport();

  await preview.pressControl('More ways to get help');
  await preview.captureScreen('crisis-help', 'Find a helpline');
  await preview.pressControl(/Change the country/);
  await preview.captureScreen('crisis-country', 'Another country');
  await preview.pressControl('Close');
  await preview.pressControl('Back');

  await preview.pressControl('Coach: Supportive friend');
  await preview.pressControl(/Executive/, 'radio');
  await preview.captureScreen('coach-styles', 'Three late calls');
  await preview.pressControl(/^Your focus/);
  await preview.captureScreen('coach-focus', 'What you want help with');
  await preview.pressControl('Close');
  await preview.pressControl('Switch');
  await preview.captureScreen('coach-switched', 'Switched.');
});
