import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, FadeInView, ListRow, Typography } from '@/shared/components';
import { containerPresets } from '@/shared/theme';
import { COACH_STYLES } from '@morrow/functions/domain/users';
import { COACH_APPEARANCE } from '../utils/coachAppearance';

export function CoachStylePicker({ value, onChange }) {
  const { t } = useTranslation();

  return (
    <View role="radiogroup" aria-label={t('coach.title')} style={styles.list}>
      {COACH_STYLES.map((coachStyle) => {
        const { icon, color } = COACH_APPEARANCE[coachStyle];
        const isSelected = coachStyle === value;
        return (
          <Card
            key={coachStyle}
            role="radio"
            aria-checked={isSelected}
            haptic="selection"
            tint={color}
            isSelected={isSelected}
            onPress={() => onChange(coachStyle)}
          >
            <ListRow
              isFlush
              isIconFilled
              icon={icon}
              color={color}
              title={t(`coach.styles.${coachStyle}.name`)}
              subtitle={t(`coach.styles.${coachStyle}.topics`)}
              trailing={isSelected && <CircleCheck size={26} color={color} />}
            />
            {isSelected && (
              <FadeInView style={containerPresets.bubble}>
                <Typography>{t(`coach.styles.${coachStyle}.sample`)}</Typography>
              </FadeInView>
            )}
          </Card>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 10 },
});
