import { createStore } from 'zustand';

/** The file type box of an M4A file, without any audio. */
const RECORDING_URI = `data:audio/mp4;base64,${btoa('\0\0\0\x10ftypM4A \0\0\0\0')}`;

/**
 * Returns an AudioService that makes no sound. Fields of `recorderStatus` override what the recorder
 * reports, which simulates elapsed time or an interruption.
 */
export function createFakeAudio() {
  const store = createStore(() => ({ isPermissionGranted: true, recorderStatus: {} }));

  return {
    store,
    requestPermission: async () => store.getState().isPermissionGranted,
    async startRecording() {
      const startTimeMs = Date.now();
      return {
        getStatus() {
          const durationMs = Date.now() - startTimeMs;
          const level = Math.abs(Math.sin(durationMs / 170) * Math.cos(durationMs / 710));
          return { isRecording: true, durationMs, level, ...store.getState().recorderStatus };
        },
        async stop() {
          store.setState({ recorderStatus: {} });
          return RECORDING_URI;
        },
      };
    },
    createPlayer: (_uri, onStatus) => ({
      play: async () => onStatus({ isPlaying: true, positionMs: 0 }),
      pause: () => onStatus({ isPlaying: false, positionMs: 0 }),
      release() {},
    }),
  };
}
