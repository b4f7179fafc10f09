import Pin from 'lucide-react-native/icons/pin';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  FormTextField,
  LabeledSwitch,
  ListGroup,
  ListRow,
  Section,
  Typography,
} from '@/shared/components';
import { colors, containerPresets } from '@/shared/theme';
import {
  FACT_CATEGORIES,
  MAX_FACT_LENGTH,
  PINNED_SLOT_COUNT,
} from '@morrow/functions/domain/facts';
import { CategoryChips } from './CategoryChips';

export function FactFields({ control }) {
  const { t } = useTranslation();
  const { field: category } = useController({ control, name: 'category' });
  const { field: isPinned } = useController({ control, name: 'isPinned' });

  return (
    <>
      <FormTextField
        multiline
        control={control}
        name="text"
        label={t('memory.fact.text')}
        lengthLimit={MAX_FACT_LENGTH}
        validate={(text) => text.trim() !== '' || t('memory.fact.textRequired')}
      />
      <Section title={t('memory.fact.category')}>
        <View role="radiogroup" style={containerPresets.chipRow}>
          <CategoryChips
            categories={FACT_CATEGORIES}
            value={category.value}
            onChange={category.onChange}
          />
        </View>
      </Section>
      <ListGroup>
        <ListRow
          icon={Pin}
          color={colors.accent}
          title={t('memory.fact.pin')}
          trailing={
            <LabeledSwitch
              label={t('memory.fact.pin')}
              value={isPinned.value}
              onChange={isPinned.onChange}
            />
          }
        />
      </ListGroup>
      <Typography preset="caption">
        {t('memory.fact.pinHint', { count: PINNED_SLOT_COUNT })}
      </Typography>
    </>
  );
}
