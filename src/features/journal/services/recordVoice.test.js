import { recordVoice } from './recordVoice';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Records with a recorder that reports `firstStatus` once, and `laterStatus` from then on. */
async function recordStatuses(firstStatus, laterStatus) {
  const getStatus = jest
    .fn(() => ({ level: 0.5, ...laterStatus }))
    .mockReturnValueOnce({ level: 0.5, ...firstStatus });
  const audio = { startRecording: async () => ({ getStatus, stop: async () => 'note.m4a' }) };
  const recording = recordVoice(audio, { stopRequest: new Promise(() => {}), onProgress() {} });
  await jest.runAllTimersAsync();
  return recording;
}

it('keeps 95 s when an interrupted recorder reports 0 s', async () => {
  const recording = await recordStatuses(
    { isRecording: true, durationMs: 95_000 },
    { isRecording: false, durationMs: 0 },
  );

  expect(recording).toMatchObject({ durationMs: 95_000, stopReason: 'interrupted' });
});

it('stops at five minutes', async () => {
  const recording = await recordStatuses(
    { isRecording: true, durationMs: 299_950 },
    { isRecording: true, durationMs: 300_050 },
  );

  expect(recording).toMatchObject({ durationMs: 300_000, stopReason: 'limitReached' });
});
