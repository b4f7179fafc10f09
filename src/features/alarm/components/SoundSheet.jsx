import AudioLines from 'lucide-react-native/icons/audio-lines';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Play from 'lucide-react-native/icons/play';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, ListRow, Sheet, Typography } from '@/shared/components';
import { colors } from '@/shared/theme';
import { ALARM_SOUNDS } from '@morrow/functions/domain/alarms';
import { useAlarmSound } from '../hooks/useAlarmSound';

/** A tap selects a sound and plays it, and a second tap stops it. */
export function SoundSheet({ value, onChange, onClose }) {
  const { t } = useTranslation();
  const [playingSound, setPlayingSound] = useState(null);
  useAlarmSound(playingSound, playingSound !== null);

  function selectSound(sound) {
    setPlayingSound(sound === playingSound ? null : sound);
    if (sound !== value) onChange(sound);
  }

  return (
    <Sheet
      title={t('alarm.sound.title')}
      footer={<Button label={t('common.done')} onPress={onClose} />}
      onClose={onClose}
    >
      <Typography preset="secondary">{t('alarm.sound.hint')}</Typography>
      {ALARM_SOUNDS.map((sound) => {
        const isSelected = sound === value;
        return (
          <Card
            key={sound}
            role="radio"
            aria-checked={isSelected}
            haptic="selection"
            tint={isSelected ? colors.sleep : undefined}
            isSelected={isSelected}
            onPress={() => selectSound(sound)}
          >
            <ListRow
              isFlush
              icon={sound === playingSound ? AudioLines : Play}
              color={colors.sleep}
              isIconFilled={sound === playingSound}
              title={t(`alarm.sound.${sound}.name`)}
              subtitle={t(`alarm.sound.${sound}.description`)}
              trailing={
                isSelected ? (
                  <CircleCheck color={colors.sleep} />
                ) : (
                  <Circle color={colors.textSubtle} />
                )
              }
            />
          </Card>
        );
      })}
    </Sheet>
  );
}
