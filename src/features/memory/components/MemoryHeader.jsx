import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ChipRow, PageHeading } from '@/shared/components';
import { SearchField } from '@/shared/components/SearchField';
import { spacing } from '@/shared/theme';
import { FACT_CATEGORIES } from '@morrow/functions/domain/facts';
import { CategoryChips } from './CategoryChips';

const FILTER_CATEGORIES = [null, ...FACT_CATEGORIES];

export function MemoryHeader({ factCount, filter }) {
  const { t } = useTranslation();

  return (
    <>
      <View style={styles.heading}>
        <PageHeading
          title={t('memory.title')}
          subtitle={t('memory.subtitle', { count: factCount })}
        />
        <SearchField
          label={t('memory.search')}
          value={filter.searchText}
          onChangeText={filter.setSearchText}
        />
      </View>
      <ChipRow role="radiogroup" aria-label={t('memory.fact.category')}>
        <CategoryChips
          categories={FILTER_CATEGORIES}
          value={filter.category}
          onChange={filter.setCategory}
        />
      </ChipRow>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingBottom: spacing.xs },
});
