import { screen } from '@testing-library/react-native';
import { formatDuration } from '@/features/journal/utils/recordingFormats';

/** Makes the running recorder report `durationMs`, and waits until the timer shows it. */
export async function advanceRecording(app, durationMs) {
  app.setFakeState('audio', { recorderStatus: { durationMs } });
  await screen.findByText(formatDuration(durationMs));
}
