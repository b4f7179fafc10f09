import { createStore } from 'zustand';

/** Returns a silent AlarmSoundService. `playingSound` in its store is the sound that would play. */
export function createFakeAlarmSound() {
  const store = createStore(() => ({ playingSound: null }));

  return {
    store,
    playSound(sound) {
      store.setState({ playingSound: sound });
      return () => store.setState({ playingSound: null });
    },
  };
}
