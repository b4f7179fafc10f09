import { useNavigation } from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Shuffle from 'lucide-react-native/icons/shuffle';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Button,
  CheckboxCard,
  ListGroup,
  ListRow,
  NavigationBar,
  Notice,
  Screen,
  Section,
  SegmentedControl,
  Typography,
} from '@/shared/components';
import { useToday } from '@/shared/hooks/useClock';
import { useIsOnline } from '@/shared/hooks/useIsOnline';
import { useUser } from '@/shared/hooks/useUser';
import { colors } from '@/shared/theme';
import { formatDate } from '@/shared/utils/dateFormats';
import { getErrorText } from '@/shared/utils/getErrorText';
import { getResultDate, planExperimentDates } from '@morrow/functions/domain/experiments';
import { isOvernightOutcome, METRIC_BY_OUTCOME } from '@morrow/functions/domain/insights';
import { LimitsRow } from './LimitsRow';

export function ExperimentForm({ item, initialOutcome = 'energy', isPending, error, onSubmit }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { healthLinked } = useUser();
  const resultDate = getResultDate(planExperimentDates(useToday()));
  const { control, handleSubmit } = useForm({
    defaultValues: { itemId: item.id, outcome: initialOutcome, isNotPrescribed: false },
  });
  const { field: outcome } = useController({ control, name: 'outcome' });
  const { field: confirmation, fieldState } = useController({
    control,
    name: 'isNotPrescribed',
    rules: { required: t('experiments.setup.confirmationRequired') },
  });
  const isOvernight = isOvernightOutcome(outcome.value);
  const needsHealth = isOvernight && !healthLinked;

  return (
    <Screen
      header={<NavigationBar title={t('experiments.title')} />}
      footer={
        <>
          {fieldState.error && <Notice message={fieldState.error.message} />}
          {!isOnline && <Notice message={t('experiments.setup.offline')} />}
          {isOnline && error && <Notice message={getErrorText(error.code, 'experiments')} />}
          <Button
            icon={FlaskConical}
            label={t('experiments.setup.start')}
            isLoading={isPending}
            isDisabled={!isOnline || needsHealth}
            onPress={handleSubmit((values) => onSubmit(values))}
          />
        </>
      }
    >
      <Typography role="heading" preset="statement">
        {t('experiments.setup.title', { name: item.name })}
      </Typography>
      <Section title={t('experiments.setup.outcome')}>
        <SegmentedControl
          label={t('experiments.setup.outcome')}
          options={Object.entries(METRIC_BY_OUTCOME).map(([value, metric]) => ({
            value,
            label: t(`common.metrics.${metric}`),
          }))}
          value={outcome.value}
          onChange={outcome.onChange}
        />
      </Section>
      {needsHealth && (
        <Notice
          message={t('experiments.setup.needsHealth')}
          actionLabel={t('health.connect')}
          onAction={() => navigation.navigate('HealthStatus')}
        />
      )}
      <CheckboxCard
        label={t('experiments.setup.confirmation')}
        value={confirmation.value}
        onChange={confirmation.onChange}
      />
      <Section title={t('experiments.setup.method')}>
        <ListGroup>
          <ListRow
            icon={Shuffle}
            color={colors.supplement}
            title={t('experiments.setup.plan.title')}
            subtitle={t('experiments.setup.plan.message')}
          />
          <ListRow
            icon={CalendarCheck}
            color={colors.accent}
            title={t('experiments.setup.logging.title', {
              context: isOvernight ? 'overnight' : '',
            })}
            subtitle={t('experiments.setup.logging.message', {
              date: formatDate(resultDate, 'dayMonth'),
            })}
          />
          <LimitsRow />
        </ListGroup>
      </Section>
    </Screen>
  );
}
