import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ITEM_STYLES } from '@/features/calendar/utils/itemStyles';
import { ListGroup, ListRow, Section, Typography } from '@/shared/components';
import { EXPERIMENT_DAY_COUNT } from '@morrow/functions/domain/experiments';

/** The supplements and habits that have too few off days for any pattern. */
export function DailyItems({ items }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (items.length === 0) return null;

  return (
    <Section title={t('insights.patterns.daily.title')}>
      <Typography preset="secondary">
        {t('insights.patterns.daily.message', { count: items.length })}
      </Typography>
      <ListGroup>
        {items.map(({ id, kind, name }) => (
          <ListRow
            key={id}
            {...ITEM_STYLES[kind]}
            title={name}
            subtitle={t('insights.patterns.test', { dayCount: EXPERIMENT_DAY_COUNT })}
            aria-label={t('insights.patterns.daily.actionLabel', { name })}
            onPress={() => navigation.navigate('ExperimentSetup', { itemId: id })}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
