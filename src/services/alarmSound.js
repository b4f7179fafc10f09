import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

/**
 * @typedef {object} AlarmSoundService
 * @property {(sound: string) => () => void} playSound Repeats one of ALARM_SOUNDS, also in silent
 *   mode. Returns a function that stops it.
 */

const SOUND_ASSETS = {
  first_light: require('../../assets/sounds/first_light.wav'),
  morning_dew: require('../../assets/sounds/morning_dew.wav'),
  daybreak: require('../../assets/sounds/daybreak.wav'),
};

/** @returns {AlarmSoundService} */
export function createAlarmSoundService() {
  return {
    playSound(sound) {
      const player = createAudioPlayer(SOUND_ASSETS[sound]);
      player.loop = true;
      const playback = setAudioModeAsync({ playsInSilentMode: true }).then(() => player.play());

      return () => {
        playback.finally(() => {
          player.pause();
          player.remove();
        });
      };
    },
  };
}
