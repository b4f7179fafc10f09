import { useNavigation } from '@react-navigation/native';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import { useTranslation } from 'react-i18next';
import { ITEM_STYLES } from '@/features/calendar/utils/itemStyles';
import { Button, Card, ListRow, Section } from '@/shared/components';

/** The supplements and habits that have too few off days for any pattern. */
export function DailyItems({ items }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (items.length === 0) return null;

  return (
    <Section title={t('insights.patterns.daily.title')}>
      {items.map(({ id, kind, name }) => (
        <Card key={id}>
          <ListRow
            isFlush
            {...ITEM_STYLES[kind]}
            title={name}
            subtitle={t('insights.patterns.daily.message')}
          />
          <Button
            isCompact
            variant="secondary"
            icon={FlaskConical}
            label={t('insights.patterns.daily.action')}
            aria-label={t('insights.patterns.daily.actionLabel', { name })}
            onPress={() => navigation.navigate('ExperimentSetup', { itemId: id })}
          />
        </Card>
      ))}
    </Section>
  );
}
