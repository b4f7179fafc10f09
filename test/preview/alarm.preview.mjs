import { expect } from '@playwright/test';
import { test } from './fixtures.mjs';

const WHEEL_ITEM_HEIGHT = 76;

function ringAlarm(page) {
  return page.evaluate(() => globalThis.devServices.push.systemAlarm.ringNow());
}

test('alarm', async ({ page, preview }) => {
  await preview.openAccount();
  await preview.pressControl('Set alarm');
  await preview.captureScreen('alarm-off', 'Your alarm is off');

  await preview.pressControl('Back');
  await preview.setFakeState('watch', { isPaired: true });
  await preview.pressControl('Set alarm');
  await page.getByRole('slider', { name: 'Wake me by, hour' }).hover();
  await page.mouse.wheel(0, -WHEEL_ITEM_HEIGHT);
  await preview.captureScreen('alarm', 'Rings between 05:32 and 06:00');

  await preview.pressControl(/^Sound/);
  await preview.pressControl(/Morning dew/, 'radio');
  await preview.captureScreen('alarm-sounds', 'Tap a sound');
  await preview.pressControl('Done');

  await preview.pressControl('Back');
  await preview.setFakeState('push', { permission: 'denied', alarmPermission: 'unavailable' });
  await preview.pressControl('Alarm: 06:00');
  await preview.captureScreen('alarm-warnings', 'Leave your ringer on');

  await ringAlarm(page);
  await preview.captureScreen('alarm-ringing', 'Snooze 9 min');
  await preview.pressControl('Snooze 9 min');
  await preview.captureScreen('alarm-snoozed', 'Snoozed until');
  await preview.pressControl('Stop');
  await expect(page.getByRole('button', { name: 'Start my day' })).toBeVisible();
});

test('alarm on a 12-hour clock', async ({ page, preview }) => {
  await page.addInitScript(() => {
    const options = { ...Intl.DateTimeFormat().resolvedOptions(), hourCycle: 'h12' };
    Intl.DateTimeFormat.prototype.resolvedOptions = () => options;
  });
  await preview.openAccount();
  await preview.setFakeState('push', { alarmPermission: 'denied' });
  await preview.pressControl('Set alarm');
  await preview.pressControl('Alarm', 'switch');
  await preview.captureScreen('alarm-12-hour', 'Rings at 7:00 AM');
  await ringAlarm(page);
  await preview.captureScreen('alarm-ringing-12-hour', 'Snooze 9 min');
});
