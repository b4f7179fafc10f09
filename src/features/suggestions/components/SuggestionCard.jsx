import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCalendarItems } from '@/features/calendar/hooks/useCalendarItems';
import { useGoalDocuments } from '@/features/goals/hooks/useGoals';
import { Button, Card, FadeInView, ListRow } from '@/shared/components';
import { useToday } from '@/shared/hooks/useClock';
import { useWeightUnit } from '@/shared/hooks/useWeightUnit';
import { containerPresets, spacing } from '@/shared/theme';
import { isNewSuggestion } from '@morrow/functions/domain/suggestions';
import { useSuggestionActions } from '../hooks/useSuggestionActions';
import { describeSuggestion } from '../utils/describeSuggestion';

/** Renders nothing if the user has added the same item or goal since it was suggested. */
export function SuggestionCard({ replyId, suggestionId, suggestion }) {
  const { t } = useTranslation();
  const today = useToday();
  const { items } = useCalendarItems();
  const goals = useGoalDocuments().documents;
  const { icon, color, title, details, acceptLabel } = describeSuggestion(
    suggestion,
    useWeightUnit(),
  );
  const actions = useSuggestionActions({ replyId, suggestionId, suggestion, title });
  if (!isNewSuggestion(suggestion, { items, goals, today })) return null;

  return (
    <FadeInView>
      <Card tint={color} style={styles.card}>
        <ListRow isFlush icon={icon} color={color} title={title} subtitle={details.join(' · ')} />
        <View style={containerPresets.wrappingRow}>
          <Button
            isCompact
            variant="secondary"
            label={t('common.notNow')}
            style={styles.button}
            onPress={actions.dismissSuggestion}
          />
          <Button
            isCompact
            haptic="success"
            label={acceptLabel}
            style={styles.button}
            onPress={actions.acceptSuggestion}
          />
        </View>
      </Card>
    </FadeInView>
  );
}

const styles = StyleSheet.create({
  card: { width: '88%', minWidth: 280, padding: spacing.md },
  button: { flexGrow: 1 },
});
