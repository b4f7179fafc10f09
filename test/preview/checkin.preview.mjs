import { expect } from '@playwright/test';
import { test } from './fixtures.mjs';

async function getRatingPosition(slider, rating) {
  const { width, height } = await slider.boundingBox();
  return { x: (width * (rating - 0.5)) / 5, y: height / 2 };
}

/** Taps the mood slider and drags the energy slider. */
async function setRatings(page, { mood, energy }) {
  const moodSlider = page.getByRole('slider', { name: 'Mood' });
  await moodSlider.click({ position: await getRatingPosition(moodSlider, mood) });
  await expect(moodSlider).toHaveAttribute('aria-valuenow', String(mood));

  const energySlider = page.getByRole('slider', { name: 'Energy' });
  await energySlider.dragTo(energySlider, {
    sourcePosition: await getRatingPosition(energySlider, 1),
    targetPosition: await getRatingPosition(energySlider, energy),
    steps: 8,
  });
  await expect(energySlider).toHaveAttribute('aria-valuenow', String(energy));
}

async function stopAlarm(page, preview) {
  await page.waitForFunction(() => globalThis.devServices.push.store.getState().alarmSchedule);
  await page.evaluate(() => globalThis.devServices.push.systemAlarm.ringNow());
  await preview.waitForText('Snooze 9 min');
  await preview.pressControl('Stop');
}

test('daily and morning check-ins', async ({ page, preview }) => {
  await preview.openAccount({ historyDayCount: 2 });
  await preview.captureScreen('checkin-banner', 'Check in today');

  await preview.pressControl('Check in today');
  await preview.captureScreen('checkin-untouched', 'Tap or slide');
  await setRatings(page, { mood: 3, energy: 2 });
  await preview.enterText('Note', 'Foggy until lunch.');
  await preview.captureScreen('checkin-filled', 'Tired');
  await preview.pressControl('Close');
  await preview.captureScreen('checkin-discard', 'Discard your changes?');
  await preview.pressControl('Keep editing');
  await preview.pressControl('Save check-in');
  await preview.captureScreen('checkin-thread', 'a little gentler?');

  await stopAlarm(page, preview);
  await preview.captureScreen('checkin-morning-untouched', 'Asleep');
  await setRatings(page, { mood: 4, energy: 3 });
  await preview.enterText("Today's intention", 'A walk before the first meeting.');
  await preview.captureScreen('checkin-morning');
  await preview.pressControl('Start my day');
  await preview.captureScreen('checkin-morning-greeting', 'Your intention for today');
});

test('morning check-in without health data', async ({ page, preview }) => {
  await preview.openAccount();
  await preview.pressControl('Set alarm');
  await preview.pressControl('Alarm', 'switch');
  await stopAlarm(page, preview);
  await preview.captureScreen('checkin-morning-unsynced', 'Not synced yet');
  await preview.enterText("Today's intention", 'A walk before the first meeting. '.repeat(5));
  await preview.pressControl('Start my day');
  await preview.captureScreen('checkin-morning-too-long', 'characters too long');
});

test('daily check-in after an alarm', async ({ page, preview }) => {
  await preview.openAccount();
  await preview.pressControl('Set alarm');
  await preview.pressControl('Alarm', 'switch');
  await preview.pressControl('Morning check-in', 'switch');
  await stopAlarm(page, preview);

  await preview.captureScreen('checkin-after-alarm', 'Save check-in');
  await preview.pressControl('Close');
  await preview.waitForText('Check in today');
});

test('an open sheet gives way to a ringing alarm and keeps its text', async ({ page, preview }) => {
  await preview.openAccount({ historyDayCount: 2 });
  await preview.pressControl('Check in today');
  await preview.pressControl('Note', 'textbox');
  await preview.enterText('Note', 'Half a thought');

  await stopAlarm(page, preview);
  await preview.pressControl('Skip');

  await expect(page.getByRole('textbox', { name: 'Note' })).toHaveValue('Half a thought');
});
