import Pin from 'lucide-react-native/icons/pin';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LabeledSwitch, ListGroup, ListRow, Section, TextField } from '@/shared/components';
import { colors, containerPresets } from '@/shared/theme';
import {
  FACT_CATEGORIES,
  MAX_FACT_LENGTH,
  PINNED_SLOT_COUNT,
} from '@morrow/functions/domain/facts';
import { CategoryChips } from './CategoryChips';

export function FactFields({ control }) {
  const { t } = useTranslation();
  const { field: text, fieldState } = useController({
    control,
    name: 'text',
    rules: {
      maxLength: MAX_FACT_LENGTH,
      validate: (value) => value.trim() !== '' || t('memory.fact.textRequired'),
    },
  });
  const { field: category } = useController({ control, name: 'category' });
  const { field: isPinned } = useController({ control, name: 'isPinned' });

  return (
    <>
      <TextField
        multiline
        label={t('memory.fact.text')}
        lengthLimit={MAX_FACT_LENGTH}
        value={text.value}
        error={fieldState.error?.message}
        onChangeText={text.onChange}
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
          subtitle={t('memory.fact.pinHint', { count: PINNED_SLOT_COUNT })}
          trailing={
            <LabeledSwitch
              label={t('memory.fact.pin')}
              value={isPinned.value}
              onChange={isPinned.onChange}
            />
          }
        />
      </ListGroup>
    </>
  );
}
