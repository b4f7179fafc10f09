import moment from 'moment';
import { test } from './fixtures.mjs';

async function selectDate(preview, dayOffset) {
  const date = moment().add(dayOffset, 'days');
  if (!date.isSame(moment(), 'month')) {
    await preview.pressControl(dayOffset < 0 ? 'Previous month' : 'Next month');
  }
  await preview.pressControl(new RegExp(`^${date.format('dddd D MMMM')}`), 'radio');
}

test('calendar with history', async ({ page, preview }) => {
  await preview.openAccount({ historyDayCount: 40 });
  await preview.pressControl('Calendar tab', 'tab');
  await preview.captureScreen('calendar-today', '2 of 4');

  await preview.pressControl(/^Magnesium/);
  await preview.captureScreen('calendar-item-actions', 'Test it');
  await preview.pressControl(/^Stop/);
  await preview.pressControl('All items');
  await preview.captureScreen('calendar-all-items', 'Ended');
  await preview.pressControl('Back');

  await preview.setFakeState('network', { isOnline: false });
  await page
    .getByRole('heading', { name: moment().format('MMMM YYYY') })
    .dragTo(page.getByLabel('Previous month'), { steps: 8 });
  await preview.captureScreen('calendar-future', 'on the day');
  await preview.pressControl('Back to today');
  await preview.pressControl('Previous month');
  await preview.captureScreen('calendar-offline', 'earlier ticks');
  await preview.pressControl('Back to today');
  await preview.setFakeState('network', { isOnline: true });

  await selectDate(preview, -1);
  await page.getByRole('button', { name: /^Daily check-in/ }).scrollIntoViewIfNeeded();
  await preview.captureScreen('calendar-past-day');
  await preview.pressControl(/^Daily check-in/);
  await preview.captureScreen('checkin-correction', 'Save check-in');
});

test('item form', async ({ page, preview }) => {
  await preview.openAccount();
  await preview.setFakeState('push', { permission: 'denied' });
  await preview.pressControl('Calendar tab', 'tab');
  await preview.captureScreen('calendar-empty', 'Nothing planned yet');

  await preview.pressControl('Add an item');
  await preview.pressControl('Save');
  await preview.captureScreen('calendar-form-error', 'Give it a name.');

  await preview.pressControl('Supplement', 'radio');
  await preview.enterText('Name', 'Magnesium bisglycinate with vitamin B6 and a glass of water');
  await preview.enterText('Dose', '2 capsules of 150 mg, after a meal');
  await preview.pressControl(/^Stop date/);
  await preview.captureScreen('calendar-form-date', moment().format('MMMM YYYY'));
  await preview.pressControl('No stop date');

  await preview.pressControl('Remind me', 'switch');
  await preview.pressControl(/^Time/);
  await page.getByRole('button', { name: 'Open phone settings' }).scrollIntoViewIfNeeded();
  await preview.captureScreen('calendar-form-time', 'Notifications are off');
  await preview.pressControl('Save');
  await page.getByText("your reminders won't appear").scrollIntoViewIfNeeded();
  await preview.captureScreen('calendar-notifications-denied', '0 of 1');
});
