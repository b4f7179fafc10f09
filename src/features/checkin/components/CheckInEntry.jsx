import Sunrise from 'lucide-react-native/icons/sunrise';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge, Typography } from '@/shared/components';
import { colors, containerPresets, spacing } from '@/shared/theme';
import { hasLogValues } from '@morrow/functions/domain/checkIns';
import { CheckInBadges } from './CheckInBadges';

/** A check-in as the Journal's thread shows it. */
export function CheckInEntry({ entry }) {
  const { t } = useTranslation();

  return (
    <View style={styles.entry}>
      {hasLogValues(entry.checkIn) ? (
        <CheckInBadges entry={entry} style={styles.badges} />
      ) : (
        <Badge icon={Sunrise} color={colors.accent} label={t('checkin.morningTitle')} />
      )}
      {entry.text !== '' && (
        <View style={containerPresets.userBubble}>
          {entry.checkIn.intention && (
            <Typography preset="label" color={colors.outline}>
              {t('checkin.intention.caption')}
            </Typography>
          )}
          <Typography color={colors.textOnAccent}>{entry.text}</Typography>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  entry: { alignSelf: 'stretch', alignItems: 'center', gap: spacing.sm },
  badges: { justifyContent: 'center' },
});
