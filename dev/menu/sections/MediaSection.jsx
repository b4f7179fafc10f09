import { useServices } from '@/services/ServicesContext';
import { Button } from '@/shared/components';
import { StateControl } from '../StateControl';

const PERMISSION_PROPS = {
  field: 'isPermissionGranted',
  options: { Granted: true, Denied: false },
};

export function MediaSection({ onClose }) {
  const { audio, photos } = useServices();
  // A phone uses the real microphone and camera.
  if (!audio.store) return null;

  function interruptRecording() {
    audio.store.setState({ recorderStatus: { isRecording: false, durationMs: 0 } });
    onClose();
  }

  return (
    <>
      <StateControl title="Microphone" store={audio.store} {...PERMISSION_PROPS} />
      <StateControl title="Camera" store={photos.store} {...PERMISSION_PROPS} />
      <Button variant="secondary" label="Interrupt the recording" onPress={interruptRecording} />
    </>
  );
}
