import { test } from './fixtures.mjs';

test('memory of 90 days', async ({ page, preview }) => {
  const factReads = await preview.holdReads('memoryFacts');
  await preview.openAccount({ historyDayCount: 90 });
  await preview.captureScreen('suggestion-item', 'Add to calendar');

  const contextLink = page.getByRole('button', { name: 'What your coach knew' });
  const lastReplyRow = page
    .locator('div', { has: contextLink, hasText: /Were you up working\?|Is it booked\?/ })
    .last();
  await lastReplyRow.locator(contextLink).click();
  await preview.captureLoadStates('reply-context', factReads);
  await preview.captureScreen('reply-context', 'Most relevant first');
  await preview.pressControl('Back');

  await preview.pressControl('Coach: Supportive friend');
  await preview.pressControl(/^Memory/);
  await preview.captureScreen('memory', 'Allergic to walnuts');

  await preview.enterText('Search memory', 'caffeine');
  await preview.captureScreen('memory-search', 'No longer true');
  await preview.pressControl('Sleep', 'radio');
  await preview.captureScreen('memory-no-matches', 'Nothing matches');
  await preview.pressControl('Show everything');

  await preview.pressControl(/^Low ferritin/);
  await preview.captureScreen('memory-fact', 'Blood test is back');
  await preview.pressControl('Forget this');
  await preview.captureScreen('memory-forget', 'Forget this?');
});

test('memory of a new account', async ({ backend, page, preview }) => {
  const factReads = await preview.holdReads('memoryFacts');
  await preview.openAccount();
  await preview.pressControl('Coach: Supportive friend');
  await preview.pressControl(/^Memory/);
  await preview.captureLoadStates('memory', factReads);
  await preview.captureScreen('memory-empty', 'Nothing to remember yet');
  await preview.pressControl('Write an entry');

  await preview.enterText('Journal entry', 'Wine with friends. I want to walk 8,000 steps a day.');
  await preview.pressControl('Send');
  await preview.waitForText('What your coach knew');
  await backend.runPendingTasks();
  await preview.captureScreen('suggestion-goal', 'Add goal');

  await page.getByLabel('Calendar tab').click();
  await preview.pressControl('Correct tags');
  await preview.captureScreen('day-tags', 'What happened that day?');
});
