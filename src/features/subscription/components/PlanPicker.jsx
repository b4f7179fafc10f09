import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge, Card, Typography } from '@/shared/components';
import { colors, containerPresets } from '@/shared/theme';
import { computeSavingPercent, formatPlanPrice } from '../utils/plans';

export function PlanPicker({ plans, selectedPlan, onSelect }) {
  const { t } = useTranslation();
  const savingPercent = computeSavingPercent(plans);

  return (
    <View role="radiogroup" aria-label={t('subscription.plans.label')} style={styles.list}>
      {plans.map((plan) => {
        const isSelected = plan === selectedPlan;
        const Icon = isSelected ? CircleCheck : Circle;
        return (
          <Card
            key={plan.id}
            role="radio"
            aria-checked={isSelected}
            haptic="selection"
            tint={isSelected ? colors.accent : undefined}
            isSelected={isSelected}
            onPress={() => onSelect(plan.id)}
          >
            <View style={containerPresets.row}>
              <Icon size={24} color={isSelected ? colors.accent : colors.textSubtle} />
              <View style={containerPresets.fill}>
                <Typography preset="subheading">
                  {t(`subscription.plans.${plan.period}.name`)}
                </Typography>
                <Typography preset="secondary">{formatPlanPrice(plan)}</Typography>
              </View>
              {plan.period === 'year' && savingPercent > 0 && (
                <Badge
                  color={colors.accent}
                  label={t('subscription.plans.saving', { percent: savingPercent })}
                />
              )}
            </View>
          </Card>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 10 },
});
