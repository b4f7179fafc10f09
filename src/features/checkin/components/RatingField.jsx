import X from 'lucide-react-native/icons/x';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, Touchable, Typography } from '@/shared/components';
import { colors, containerPresets, sizes, spacing } from '@/shared/theme';
import { METRIC_STYLES } from '@/shared/utils/metricStyles';
import { MAX_RATING } from '@morrow/functions/domain/checkIns';
import { RatingSlider } from './RatingSlider';
import { RATING_ICONS } from '../utils/ratingIcons';

/** The form field for `metric`, which is `mood` or `energy`. */
export function RatingField({ control, metric }) {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control, name: metric }).field;
  const { color } = METRIC_STYLES[metric];
  const label = t(`common.metrics.${metric}`);
  const word = t(value ? `checkin.ratings.${metric}.${value}` : 'checkin.notSet');
  const Icon = RATING_ICONS[metric][value];

  return (
    <Card style={styles.card}>
      <View style={[styles.row, styles.header]}>
        <Typography aria-hidden preset="label">
          {label}
        </Typography>
        {value ? (
          <Touchable
            aria-label={t(`checkin.clear.${metric}`)}
            onPress={() => onChange(null)}
            style={styles.row}
          >
            <Icon size={sizes.icon} color={color} />
            <Typography preset="subheading" color={color}>
              {word}
            </Typography>
            <X size={sizes.smallIcon} color={colors.textSubtle} />
          </Touchable>
        ) : (
          <Typography aria-hidden preset="secondary">
            {t('checkin.sliderHint')}
          </Typography>
        )}
      </View>
      <RatingSlider
        label={label}
        valueText={value ? t('checkin.ratingDescription', { word, value, max: MAX_RATING }) : word}
        color={color}
        value={value}
        onChange={onChange}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  header: { flexWrap: 'wrap', alignContent: 'center', justifyContent: 'space-between' },
  row: { ...containerPresets.row, gap: 6, minHeight: sizes.touchTarget },
});
