import { PassThrough } from 'node:stream';
import { expect } from '@playwright/test';
import { test } from './fixtures.mjs';
import { storeEntries } from '../support/journalFixtures.mjs';

/** Repeats the long press, because scrolling the entry into view can cancel it. */
async function openEntryMenu(page, text) {
  await expect(async () => {
    await page.getByText(text).click({ delay: 900 });
    await expect(page.getByRole('dialog')).toBeVisible({ timeout: 3000 });
  }).toPass({ timeout: 30_000 });
}

async function sendText(preview, text) {
  await preview.enterText('Journal entry', text);
  await preview.pressControl('Send');
}

/** Waits for the sheet to open, because focusing a field that is off screen scrolls the page. */
async function enterCaption(page, text) {
  const captionField = page.getByRole('textbox', { name: 'Caption (optional)' });
  await expect(page.getByRole('dialog').filter({ has: captionField })).toBeInViewport({
    ratio: 0.99,
  });
  await captionField.fill(text);
}

async function openLongJournal({ preview, backend }) {
  const [account] = await Promise.all([backend.createAccount(), preview.openApp()]);
  const texts = Array.from({ length: 200 }, (_, index) => `Entry ${index}.`);
  texts[50] = 'A slow morning with Zoë at the little place by the river, the Café Lumière.';
  texts[120] = 'Two coffees at the cafe, and wide awake at midnight.';
  await storeEntries(account, texts);
  await preview.signIn(account);
  await preview.waitForText('Entry 199.');
}

async function scrollUntilVisible(page, text, deltaY) {
  await page.mouse.move(160, 350);
  await expect(async () => {
    await page.mouse.wheel(0, deltaY);
    await expect(page.getByText(text)).toBeInViewport({ timeout: 100 });
  }).toPass({ intervals: [0], timeout: 60_000 });
}

test('thread, photo, edit and delete', async ({ preview, backend, page }) => {
  await preview.openAccount({ historyDayCount: 30 });
  await sendText(preview, 'Foggy again. Starting zinc tonight, 15 mg.');
  await expect(async () => {
    await backend.runPendingTasks();
    await expect(page.getByText(/^zinc$/i)).toBeInViewport({ timeout: 500 });
  }).toPass({ timeout: 30_000 });
  await preview.captureScreen('journal-thread');

  await preview.pressControl('Add a photo');
  await preview.captureScreen('journal-photo-source', 'Take a photo');
  await preview.pressControl('Take a photo');
  await enterCaption(page, 'Up early for once. Worth it.');
  await preview.captureScreen('journal-photo-caption');
  await preview.setFakeState('network', { isOnline: false });
  await preview.pressControl('Send photo');
  await preview.captureScreen('journal-photo-offline', 'Pending');
  await preview.pressControl('Open photo');
  await preview.captureScreen('journal-photo-viewer', /^Photo$/);
  await preview.pressControl('Back');

  await openEntryMenu(page, /^Up early/);
  await preview.captureScreen('journal-menu', /^Edit$/);
  await preview.pressControl('Edit');
  await enterCaption(page, 'Up at six for once.');
  await preview.captureScreen('journal-edit');
  await preview.pressControl('Save');
  await preview.waitForText('Edited');
  await openEntryMenu(page, /^Foggy again. Starting zinc/);
  await preview.pressControl('Delete');
  await preview.captureScreen('journal-delete', 'Delete this entry?');
});

test('the thread and a reply without a working connection', async ({ preview, backend }) => {
  const entryReads = await preview.holdReads('entries');
  await preview.openAccount();
  await preview.waitForText('Supportive friend');
  await preview.captureLoadStates('journal', entryReads);

  await preview.setFakeState('photos', { isPermissionGranted: false });
  await preview.pressControl('Add a photo');
  await preview.pressControl('Take a photo');
  await preview.captureScreen('journal-camera-denied', "can't use the camera");
  await preview.pressControl('Not now');

  const chunks = new PassThrough({ objectMode: true });
  backend.dependencies.languageModel.streamReply = () => chunks;
  await sendText(preview, 'نمت جيدًا الليلة الماضية، وأشعر بتحسن كبير اليوم 😴');
  await preview.captureScreen('journal-reply-loading', 'نمت');
  chunks.destroy(new Error('Simulated model failure'));
  await preview.captureScreen('journal-reply-error', 'Retry');
});

test('older entries and a photo that do not load', async ({ preview, backend, page }) => {
  const account = await backend.createAccount();
  await storeEntries(
    account,
    Array.from({ length: 100 }, (_, index) => `Entry ${index}.`),
  );
  const patch = { kind: 'photo', photoUrl: 'photos/stored-99.jpg', aspectRatio: 4 / 3 };
  await account.writeChanges([{ collection: 'entries', id: 'stored-99', patch }]);
  await preview.openApp();
  await preview.signIn(account);
  await preview.captureScreen('journal-photo-error', "This photo didn't load");
  await preview.pressControl('Open photo');
  await preview.captureScreen('journal-photo-viewer-error', 'Retry');
  await preview.pressControl('Back');

  await (await preview.holdReads('entries')).failReads();
  await scrollUntilVisible(page, "Some entries didn't load", -400);
  await preview.captureScreen('journal-page-error');
});

test('voice notes', async ({ preview, page }) => {
  await preview.openAccount();
  await preview.captureScreen('journal-empty', 'How are you, really?');
  await preview.setFakeState('audio', { isPermissionGranted: false });
  await preview.pressControl('Record a voice note');
  await preview.captureScreen('journal-microphone-denied', "can't use the microphone");
  await preview.pressControl('Not now');
  await preview.setFakeState('audio', { isPermissionGranted: true });

  await page.getByRole('button', { name: 'Record a voice note' }).hover();
  await page.mouse.down();
  await preview.captureScreen('journal-recording-held', /^0:0[3-9]$/);
  const transcription = await preview.holdRoute('transcribeVoice');
  await page.mouse.up();
  await preview.captureScreen('journal-transcript-loading', 'Writing down what you said');
  await transcription.failRequests();
  await preview.captureScreen('journal-transcript-error', 'Retry');
  await transcription.releaseRequests();
  await preview.pressControl('Retry');
  await preview.captureScreen('journal-transcript', 'Correct anything');
  await preview.pressControl('Send voice note');
  await preview.waitForText('For information only');

  await preview.setFakeState('network', { isOnline: false });
  await preview.pressControl('Record a voice note');
  await preview.setFakeState('audio', { recorderStatus: { durationMs: 280_000 } });
  await preview.captureScreen('journal-recording', '0:20 left');
  await preview.pressControl('Stop recording');
  await preview.captureScreen('journal-transcript-offline', 'This stays as a draft');
  await preview.pressControl('Close');
  await preview.enterText('Journal entry', 'A very long day. '.repeat(240));
  await preview.captureScreen('journal-too-long', 'characters too long');
});

test('search opens the thread at an entry', async ({ preview, backend, page }) => {
  await openLongJournal({ preview, backend });
  await preview.pressControl('Search');
  await preview.captureScreen('journal-search-prompt', 'Find any moment');
  await preview.enterText('Search your journal', 'ferritin');
  await preview.captureScreen('journal-search-empty', 'Nothing found');

  const search = await preview.holdRoute('searchEntries');
  await preview.enterText('Search your journal', 'entry 199');
  await preview.captureScreen('journal-search-loading');
  await search.failRequests();
  await preview.captureScreen('journal-search-error', "We couldn't search");
  await preview.setFakeState('network', { isOnline: false });
  await preview.pressControl('Retry');
  await preview.captureScreen('journal-search-offline', 'only your latest entries');
  await search.releaseRequests();
  await preview.setFakeState('network', { isOnline: true });
  await preview.enterText('Search your journal', 'CAFE');
  await preview.captureScreen('journal-search', 'Lumière');

  const entryReads = await preview.holdReads('entries');
  await preview.pressControl(/Lumière/);
  await preview.captureLoadStates('journal-entry', entryReads);
  await preview.captureScreen('journal-entry', 'Entry 51.');

  await expect(page.getByText('A slow morning')).toBeInViewport();
  await scrollUntilVisible(page, 'Entry 90.', 200);
});

test('the thread follows a long reply as it streams', async ({ preview, backend, page }) => {
  const chunks = new PassThrough({ objectMode: true });
  backend.dependencies.languageModel.streamReply = () => chunks;
  await openLongJournal({ preview, backend });
  await sendText(preview, 'Tell me more.');

  for (let index = 0; index < 30; index += 1) {
    chunks.write(`Paragraph ${index}.\n\n`);
    await preview.waitForText(`Paragraph ${index}.`);
  }

  await expect(page.getByText('Paragraph 29.')).toBeInViewport();
  chunks.end();
});

test('a reply does not move older entries that are in view', async ({ preview, backend, page }) => {
  const chunks = new PassThrough({ objectMode: true });
  backend.dependencies.languageModel.streamReply = () => chunks;
  await openLongJournal({ preview, backend });
  await sendText(preview, 'Tell me more.');
  await page.getByLabel('Your coach is writing').waitFor();
  await scrollUntilVisible(page, 'Entry 130.', -200);
  await preview.captureScreen('journal-scrolled');
  const expectedBox = await page.getByText('Entry 130.').boundingBox();

  const response = page.waitForResponse(/streamCoachReply/);
  chunks.end('A paragraph.\n\n'.repeat(10));
  await response;
  await preview.captureScreen('journal-scrolled');

  expect(await page.getByText('Entry 130.').boundingBox()).toEqual(expectedBox);

  await preview.pressControl('Go to the latest entry');
  await expect(page.getByText('For information only')).toBeInViewport();
});
