import Check from 'lucide-react-native/icons/check';
import Mic from 'lucide-react-native/icons/mic';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/shared/components';
import { playHaptic } from '@/shared/utils/haptics';
import { RecordingBar } from './RecordingBar';
import { useVoiceRecorder } from '../hooks/useVoiceRecorder';

const HOLD_DELAY_MS = 250;
const CANCEL_DISTANCE = 80;
/** A hold ends when the finger leaves this area, so only a slide to the left can end it. */
const HOLD_AREA = { left: CANCEL_DISTANCE, right: 1000, top: 1000, bottom: 1000 };

/**
 * The microphone button, after `children`, which the recording bar replaces during a recording. A
 * hold records until release, and a tap starts or stops.
 */
export function VoiceRecorder({ isButtonVisible, onFinish, children }) {
  const { t } = useTranslation();
  const { progress, startRecording, finishRecording, cancelRecording } = useVoiceRecorder({
    onFinish,
  });
  const [holdStartX, setHoldStartX] = useState(null);
  const isHeld = holdStartX !== null;
  const isHandsFree = Boolean(progress) && !isHeld;

  function startHold({ nativeEvent }) {
    playHaptic('light');
    setHoldStartX(nativeEvent.pageX);
    startRecording();
  }

  function endHold({ nativeEvent }) {
    if (!isHeld) return;
    setHoldStartX(null);
    if (holdStartX - nativeEvent.pageX >= CANCEL_DISTANCE) cancelRecording();
    else finishRecording();
  }

  return (
    <>
      {isHandsFree && (
        <IconButton icon={Trash} label={t('journal.voice.cancel')} onPress={cancelRecording} />
      )}
      {progress ? <RecordingBar {...progress} isHeld={isHeld} /> : children}
      {(isButtonVisible || progress) && (
        <IconButton
          icon={isHandsFree ? Check : Mic}
          variant="filled"
          label={t(progress ? 'journal.voice.stop' : 'journal.voice.record')}
          delayLongPress={HOLD_DELAY_MS}
          pressRetentionOffset={HOLD_AREA}
          onPress={progress ? finishRecording : startRecording}
          onLongPress={startHold}
          onPressOut={endHold}
        />
      )}
    </>
  );
}
