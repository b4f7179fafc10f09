import { screen } from '@testing-library/react-native';
import { getStoragePath } from '@morrow/functions/domain/media';
import { SCRIPTED_TRANSCRIPT } from '../../dev/functions/fakes/scriptedTranscript';
import { SCRIPTED_REPLY } from '../support/journalActions';
import { listUserEntries } from '../support/journalFixtures.mjs';
import { enterText, pressControl, setUpApp } from '../support/setUpApp';
import { advanceRecording } from '../support/voiceActions';

const app = setUpApp();

it('acceptance 4: saves the audio and the edited transcript of a 20 s recording', async () => {
  const account = await app.openAccount();
  await pressControl('Record a voice note');
  await advanceRecording(app, 20_000);
  await pressControl('Stop recording');

  await screen.findByDisplayValue(SCRIPTED_TRANSCRIPT);
  await enterText('Transcript', 'Went for a run at lunch.');
  await pressControl('Send voice note');
  await screen.findByText(SCRIPTED_REPLY);

  const [entry] = await listUserEntries(account);
  const file = await app.backend.dependencies.fileStore.readFile(
    getStoragePath(account.uid, entry.audioUrl),
  );
  expect(entry).toMatchObject({
    kind: 'voice',
    text: 'Went for a run at lunch.',
    transcript: SCRIPTED_TRANSCRIPT,
    durationMs: 20_000,
  });
  expect(file.contentType).toBe('audio/mp4');

  await pressControl('Play voice note, 0:20');
  expect(await screen.findByLabelText('Pause voice note')).toBeOnTheScreen();
});
