import { useEffect } from 'react';
import { useServices } from '@/services/ServicesContext';

/** Plays `sound` for as long as `isPlaying` is true. */
export function useAlarmSound(sound, isPlaying) {
  const { alarmSound } = useServices();

  useEffect(
    () => (isPlaying ? alarmSound.playSound(sound) : undefined),
    [alarmSound, sound, isPlaying],
  );
}
