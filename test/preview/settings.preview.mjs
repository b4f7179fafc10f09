import { expect } from '@playwright/test';
import { test } from './fixtures.mjs';

test('Settings, legal texts and the dev menu', async ({ preview, page }) => {
  await preview.openAccount({ historyDayCount: 10 });
  await preview.pressControl('Settings');
  await preview.captureScreen('settings', 'Signed in as');
  await page.getByText('Export all').scrollIntoViewIfNeeded();
  await preview.captureScreen('settings-data');
  await page.getByText('not a medical device').scrollIntoViewIfNeeded();
  await preview.captureScreen('settings-end');

  await preview.pressControl('Sign out');
  await preview.captureScreen('settings-sign-out', 'Sign out?');
  await preview.pressControl('Cancel');
  await preview.pressControl('Privacy');
  await preview.captureScreen('settings-privacy', 'What we store');
  await preview.pressControl('Back');
  await preview.pressControl('Terms');
  await preview.captureScreen('settings-terms', 'Not an emergency service');
  await preview.pressControl('Back');
  await preview.pressControl(/^Withdraw consent/);
  await preview.captureScreen('consent-withdrawal', 'Export your data first');

  await preview.pressControl('Dev menu');
  await expect(page.getByRole('radio', { name: 'Active', exact: true })).toBeChecked();
});

test('export and deletion while locked', async ({ preview, backend }) => {
  await preview.openAccount({ subscription: 'expired', historyDayCount: 10 });
  await preview.pressControl('Close');
  await preview.captureScreen('settings-locked', 'Alarm and reminders');

  await preview.pressControl(/^Export all/);
  await preview.captureScreen('export', 'Every record');
  const { fileStore } = backend.dependencies;
  backend.dependencies.fileStore = { listFiles: () => new Promise(() => {}) };
  await preview.pressControl('Create export');
  await preview.captureScreen('export-progress', 'Collecting your records');
  await preview.pressControl('Cancel');
  await preview.setFakeState('network', { isOnline: false });
  await preview.pressControl('Create export');
  await preview.captureScreen('export-error', "The export didn't finish");
  backend.dependencies.fileStore = fileStore;
  await preview.setFakeState('network', { isOnline: true });
  await preview.pressControl('Retry');
  await preview.captureScreen('export-ready', 'Your export is ready');

  await preview.pressControl('Back');
  await preview.pressControl(/^Delete everything/);
  await preview.captureScreen('deletion', "It can't be undone");
  await preview.setFakeState('network', { isOnline: false });
  await preview.enterText('Type DELETE to confirm', 'DELETE');
  await preview.pressControl('Delete for good');
  await preview.captureScreen('deletion-error', "We couldn't finish deleting");
});

test('a rejected write and the app lock', async ({ preview, backend, page }) => {
  await preview.openAccount();
  await preview.enterText('Journal entry', 'Slept badly, but the walk helped.');
  backend.dependencies.getCurrentTime = () => new Date(0);
  await preview.pressControl('Send');
  await preview.captureScreen('rejected-write-banner', "1 change couldn't be saved");
  await preview.pressControl('Review');
  await preview.captureScreen('rejected-write-sheet', 'Not saved');
  await preview.pressControl('Close');

  await preview.pressControl('Settings');
  await preview.pressControl('App lock', 'switch');
  await preview.setFakeState('deviceLock', { result: 'failure' });
  await page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
    document.dispatchEvent(new Event('visibilitychange'));
  });
  await preview.captureScreen('app-lock', 'Morrow is locked');
});
