import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { SCRIPTED_TRANSCRIPT } from '../../dev/functions/fakes/scriptedTranscript';
import { SCRIPTED_REPLY, sendTextEntry } from '../support/journalActions';
import { listUserEntries } from '../support/journalFixtures.mjs';
import { enterText, pressControl, setUpApp } from '../support/setUpApp';
import { advanceRecording } from '../support/voiceActions';

const app = setUpApp();

async function holdMicrophone({ slideDistance }) {
  const button = await screen.findByLabelText('Record a voice note');
  fireEvent(button, 'longPress', { nativeEvent: { pageX: 350 } });
  await advanceRecording(app, 5000);
  fireEvent(button, 'pressOut', { nativeEvent: { pageX: 350 - slideDistance } });
}

async function sendPhoto(caption) {
  await pressControl('Add a photo');
  await pressControl('Take a photo');
  await enterText('Caption (optional)', caption);
  await pressControl('Send photo');
  await screen.findByLabelText('Open photo');
}

describe('voice notes', () => {
  it('keeps a recording interrupted at 95 s as a draft across later entries and a restart', async () => {
    await app.openAccount();
    await pressControl('Record a voice note');
    await advanceRecording(app, 95_000);

    app.setFakeState('audio', { recorderStatus: { isRecording: false, durationMs: 0 } });
    await sendTextEntry('Back from the call.');
    await screen.findByText(SCRIPTED_REPLY);
    await app.restartApp();

    expect(await screen.findByText('Voice draft · 1:35')).toBeOnTheScreen();
  });

  it('keeps nothing when a hold slides to cancel', async () => {
    const { uid } = await app.openAccount();

    await holdMicrophone({ slideDistance: 100 });

    await screen.findByLabelText('Journal entry');
    expect(await app.services.mediaFiles.listFiles(uid)).toEqual([]);
  });

  it('transcribes on Retry after a model failure', async () => {
    await app.openAccount();
    jest
      .spyOn(app.backend.dependencies.languageModel, 'transcribeAudio')
      .mockRejectedValueOnce(new Error('Timeout'));
    await holdMicrophone({ slideDistance: 10 });
    await screen.findByText(/Your recording is saved/);

    await pressControl('Retry');

    expect(await screen.findByDisplayValue(SCRIPTED_TRANSCRIPT)).toBeOnTheScreen();
  });

  it('offers the system settings when the microphone is refused', async () => {
    await app.openAccount();
    app.setFakeState('audio', { isPermissionGranted: false });

    await pressControl('Record a voice note');
    await pressControl('Open phone settings');

    await waitFor(() => expect(Linking.openSettings).toHaveBeenCalled());
  });
});

describe('photos', () => {
  it('uploads a photo that was queued before a restart and a cleared cache', async () => {
    const account = await app.openAccount();
    await screen.findByText('How are you, really?');
    app.setFakeState('network', { isOnline: false });
    await sendPhoto('Sunrise.');

    app.services.mediaFiles.clearCache(account.uid);
    await app.restartApp();
    app.setFakeState('network', { isOnline: true });
    await screen.findByText(SCRIPTED_REPLY);

    const [{ photoUrl }] = await listUserEntries(account);
    const files = await app.backend.dependencies.fileStore.listFiles(`users/${account.uid}/`);
    expect(files).toMatchObject([{ path: `users/${account.uid}/${photoUrl}` }]);
  });

  it('downloads a photo that is no longer on the device', async () => {
    const { uid } = await app.openAccount();
    await sendPhoto('');
    await screen.findByText(SCRIPTED_REPLY);

    await app.services.mediaFiles.deleteAllFiles(uid);
    await app.restartApp();

    expect(await screen.findByLabelText('Photo')).toBeOnTheScreen();
  });
});
