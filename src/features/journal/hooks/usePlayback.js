import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { useServices } from '@/services/ServicesContext';
import { showToast } from '@/shared/components';
import { getErrorText } from '@/shared/utils/getErrorText';
import { useMediaFile } from './useMediaFile';

/** Plays the recording at `mediaPath`. The file is loaded on the first `togglePlayback`. */
export function usePlayback(mediaPath) {
  const { audio } = useServices();
  const playerRef = useRef(null);
  const [status, setStatus] = useState({ isPlaying: false, positionMs: 0 });
  const file = useMutation({
    mutationFn: useMediaFile(mediaPath),
    onError: (error) => showToast(getErrorText(error.code)),
  });
  const uri = file.data;

  useEffect(() => {
    if (!uri) return undefined;

    playerRef.current = audio.createPlayer(uri, setStatus);
    playerRef.current.play();
    return playerRef.current.release;
  }, [audio, uri]);

  function togglePlayback() {
    if (!uri) file.mutate();
    else if (status.isPlaying) playerRef.current.pause();
    else playerRef.current.play();
  }

  return { ...status, isLoading: file.isPending, togglePlayback };
}
