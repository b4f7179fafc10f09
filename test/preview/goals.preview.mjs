import { test } from './fixtures.mjs';

test('goals with history', async ({ page, preview }) => {
  await preview.openAccount({ historyDayCount: 90 });
  await preview.pressControl('Goals tab', 'tab');
  const unlinkedText = page.getByText("This phone isn't sharing");
  await unlinkedText.scrollIntoViewIfNeeded();
  await preview.captureScreen('goals-unlinked');
  await preview.pressControl('Connect health data');
  await unlinkedText.waitFor({ state: 'hidden' });
  await page.getByText('Met today').evaluate((element) => element.scrollIntoView(false));
  await preview.captureScreen('goals-list', 'to go');

  await preview.pressControl(/^Walk 8,000 steps/);
  await preview.captureScreen('goal-steps', 'Steps each day');
  await preview.pressControl('Back');
  await preview.pressControl(/^Reach 72 kg/);
  await preview.pressControl('90 days', 'radio');
  await preview.captureScreen('goal-weight', 'Weight in kg');
  await preview.pressControl('Back');
  await preview.pressControl(/^Strength training/);
  await preview.captureScreen('goal-manual', 'Tap a day');
  await preview.pressControl('Archive goal');
  await preview.captureScreen('goal-archived', 'Restore goal');
  await preview.pressControl('Back');

  await preview.pressControl(/^Sleep 7 hours/);
  await preview.pressControl('Edit goal');
  await preview.pressControl('Days a week', 'radio');
  await preview.captureScreen('goal-form', 'A new target counts from today');
});

test('goals without health data', async ({ preview }) => {
  await preview.openAccount();
  await preview.setFakeState('health', { access: 'denied' });
  await preview.pressControl('Goals tab', 'tab');
  await preview.captureScreen('goals-empty', 'What are you working towards?');

  await preview.pressControl('Set a goal');
  await preview.pressControl('Weight', 'radio');
  await preview.enterText('Target weight', '7,2,4');
  await preview.pressControl('Save goal');
  await preview.captureScreen('goal-form-error', 'at most one decimal');
  await preview.pressControl('Steps', 'radio');
  await preview.pressControl('Save goal');
  await preview.pressControl('Add a goal');
  await preview.pressControl('Tick off myself', 'radio');
  await preview.enterText(
    'Name',
    'Put the phone in the kitchen and read a paper book for twenty minutes before bed',
  );
  await preview.pressControl('Save goal');
  await preview.captureScreen('goals-without-health-data', 'Not done yet');

  await preview.pressControl(/^Walk 8,000 steps/);
  await preview.captureScreen('goal-without-health-data', 'none is coming in');
  await preview.pressControl('Connect health data');
  await preview.captureScreen('health-denied', 'Not shared');
  await preview.pressControl('Open Apple Health');
  await preview.pressControl('Connect health data');
  await preview.captureScreen('health-connected', 'Last synced today');
  await preview.setFakeState('health', { access: 'partial' });
  await preview.pressControl('Resync');
  await preview.captureScreen('health-partial', 'Missing something you track?');
  await preview.setFakeState('health', { readOutcome: 'failure' });
  await preview.pressControl('Resync');
  await preview.captureScreen('health-failed', 'Nothing is lost');
  await preview.setFakeState('health', { access: 'unavailable' });
  await preview.pressControl('Resync');
  await preview.captureScreen('health-unavailable', "This device doesn't offer");
});
