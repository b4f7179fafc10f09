import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton, NavigationBar } from '@/shared/components';
import { colors, radius, spacing } from '@/shared/theme';

export function StepHeader({ stepIndex, stepCount, onBack }) {
  const { t } = useTranslation();
  const backLabel = t(stepIndex === 0 ? 'onboarding.signOut' : 'common.back');

  return (
    <NavigationBar leading={<IconButton icon={ChevronLeft} label={backLabel} onPress={onBack} />}>
      <View
        accessible
        role="progressbar"
        aria-label={t('onboarding.progress', { stepNumber: stepIndex + 1, stepCount })}
        style={styles.segments}
      >
        {Array.from({ length: stepCount }, (_, index) => (
          <View key={index} style={[styles.segment, index <= stepIndex && styles.reachedSegment]} />
        ))}
      </View>
    </NavigationBar>
  );
}

const styles = StyleSheet.create({
  segments: { flexDirection: 'row', gap: spacing.md },
  segment: { flex: 1, height: 4, borderRadius: radius.full, backgroundColor: colors.control },
  reachedSegment: { backgroundColor: colors.textPrimary },
});
