import {
  AudioModule,
  createAudioPlayer,
  RecordingPresets,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
} from 'expo-audio';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Platform } from 'react-native';

/**
 * @typedef {object} AudioService
 * @property {() => Promise<boolean>} requestPermission
 * @property {() => Promise<Recorder>} startRecording Keeps the screen awake until `stop`.
 * @property {(uri: string, onStatus: (status: { isPlaying: boolean, positionMs: number }) => void) => Player} createPlayer
 */

/**
 * @typedef {object} Recorder
 * @property {() => { isRecording: boolean, durationMs: number, level: number }} getStatus `level`
 *   is 0 to 1. After an interruption, `isRecording` is false and `durationMs` can be 0.
 * @property {() => Promise<string>} stop Resolves to the URI of a temporary M4A file.
 */

/**
 * @typedef {object} Player
 * @property {() => Promise<void>} play Pauses any other player.
 * @property {() => void} pause
 * @property {() => void} release
 */

const KEEP_AWAKE_TAG = 'recording';
const SILENCE_DB = -55;

/** Mono AAC at 64 kbit/s, so five minutes take 2.4 MB. */
const RECORDING_OPTIONS = {
  ...RecordingPresets.HIGH_QUALITY[Platform.OS],
  extension: '.m4a',
  sampleRate: 44_100,
  numberOfChannels: 1,
  bitRate: 64_000,
  isMeteringEnabled: true,
};

function setAudioMode({ allowsRecording }) {
  return setAudioModeAsync({
    allowsRecording,
    playsInSilentMode: true,
    interruptionMode: 'doNotMix',
  });
}

async function startRecorder() {
  await setAudioMode({ allowsRecording: true });
  const { AudioRecorder } = AudioModule;
  const recorder = new AudioRecorder(RECORDING_OPTIONS);
  try {
    await recorder.prepareToRecordAsync();
    recorder.record();
    await activateKeepAwakeAsync(KEEP_AWAKE_TAG);
  } catch (error) {
    // The caller gets no Recorder, so nothing else would turn the microphone off.
    recorder.release();
    throw error;
  }

  return {
    getStatus() {
      const { isRecording, durationMillis, metering = SILENCE_DB } = recorder.getStatus();
      const level = Math.min(1, Math.max(0, 1 - metering / SILENCE_DB));
      return { isRecording, durationMs: durationMillis, level };
    },
    async stop() {
      try {
        await recorder.stop();
        return recorder.uri;
      } finally {
        recorder.release();
        deactivateKeepAwake(KEEP_AWAKE_TAG);
      }
    },
  };
}

/** @returns {AudioService} */
export function createAudioService() {
  const players = new Set();
  const pausePlayers = () => players.forEach((player) => player.pause());

  return {
    requestPermission: async () => (await requestRecordingPermissionsAsync()).granted,
    startRecording() {
      pausePlayers();
      return startRecorder();
    },
    createPlayer(uri, onStatus) {
      const player = createAudioPlayer({ uri }, { updateInterval: 200 });
      const subscription = player.addListener('playbackStatusUpdate', (status) => {
        if (status.didJustFinish) {
          player.pause();
          player.seekTo(0);
          onStatus({ isPlaying: false, positionMs: 0 });
        } else {
          onStatus({ isPlaying: status.playing, positionMs: status.currentTime * 1000 });
        }
      });
      players.add(player);

      return {
        async play() {
          pausePlayers();
          await setAudioMode({ allowsRecording: false });
          player.play();
        },
        pause: () => player.pause(),
        release() {
          players.delete(player);
          subscription.remove();
          player.release();
        },
      };
    },
  };
}
