import Brain from 'lucide-react-native/icons/brain';
import { useTranslation } from 'react-i18next';
import { AlarmSettingsRow } from '@/features/alarm/components/AlarmSettingsRow';
import { ReminderSettingsRow } from '@/features/calendar/components/ReminderSettingsRow';
import { COACH_APPEARANCE } from '@/features/coach/utils/coachAppearance';
import { HealthSettingsRow } from '@/features/health/components/HealthSettingsRow';
import { ListGroup, Section, SegmentedControl } from '@/shared/components';
import { useUpdateUser, useUser } from '@/shared/hooks/useUser';
import { useWeightUnit } from '@/shared/hooks/useWeightUnit';
import { colors } from '@/shared/theme';
import { NavigationRow } from './NavigationRow';

const WEIGHT_UNITS = ['kg', 'lb'];

export function UnlockedFeatureSettings() {
  const { t } = useTranslation();
  const { coachStyle } = useUser();
  const updateUser = useUpdateUser();

  return (
    <>
      <Section title={t('settings.sections.app')}>
        <ListGroup>
          <NavigationRow
            {...COACH_APPEARANCE[coachStyle]}
            textKey="coach"
            screenName="CoachStyle"
          />
          <NavigationRow
            icon={Brain}
            color={colors.weight}
            textKey="coach.memory"
            screenName="Memory"
          />
          <AlarmSettingsRow />
          <HealthSettingsRow />
        </ListGroup>
      </Section>
      <Section title={t('settings.sections.weightUnit')}>
        <SegmentedControl
          label={t('settings.sections.weightUnit')}
          options={WEIGHT_UNITS.map((value) => ({
            value,
            label: t(`settings.weightUnits.${value}`),
          }))}
          value={useWeightUnit()}
          onChange={(weightUnit) => updateUser({ weightUnit })}
        />
      </Section>
    </>
  );
}

export function LockedFeatureSettings() {
  const { t } = useTranslation();
  return (
    <Section title={t('settings.sections.alerts')}>
      <ListGroup>
        <AlarmSettingsRow />
        <ReminderSettingsRow />
      </ListGroup>
    </Section>
  );
}
