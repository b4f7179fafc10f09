import { MAX_RECORDING_DURATION_MS } from '@morrow/functions/domain/media';
import { buildWaveform } from '../utils/recordingFormats';

const POLL_INTERVAL_MS = 100;

/**
 * Records until `stopRequest` resolves, the system interrupts, or the limit is reached.
 * Resolves to `{ uri, durationMs, waveform, stopReason }`.
 *
 * @param {import('@/services/audio').AudioService} audio
 * @param {object} options
 * @param {Promise<string>} options.stopRequest Resolves to the reason when the caller stops.
 * @param {(progress: { durationMs: number, levels: number[] }) => void} options.onProgress
 */
export async function recordVoice(audio, { stopRequest, onProgress }) {
  const recorder = await audio.startRecording();
  let durationMs = 0;
  let levels = [];
  let timer;

  function pollRecorder() {
    const status = recorder.getStatus();
    // An interrupted recorder can report 0, although its file holds everything said until then.
    durationMs = Math.min(Math.max(durationMs, status.durationMs), MAX_RECORDING_DURATION_MS);
    levels = [...levels, status.level];
    onProgress({ durationMs, levels });
    return status;
  }

  const automaticStop = new Promise((resolve) => {
    timer = setInterval(() => {
      if (!pollRecorder().isRecording) resolve('interrupted');
      if (durationMs === MAX_RECORDING_DURATION_MS) resolve('limitReached');
    }, POLL_INTERVAL_MS);
  });
  pollRecorder();
  const stopReason = await Promise.race([stopRequest, automaticStop]);
  clearInterval(timer);
  pollRecorder();

  return { uri: await recorder.stop(), durationMs, waveform: buildWaveform(levels), stopReason };
}
