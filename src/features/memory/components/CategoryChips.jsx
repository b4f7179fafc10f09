import { useTranslation } from 'react-i18next';
import { Chip } from '@/shared/components';

/** One radio button for each of `categories`, in which null stands for all of them. */
export function CategoryChips({ categories, value, onChange }) {
  const { t } = useTranslation();

  return categories.map((category) => (
    <Chip
      key={String(category)}
      role="radio"
      label={t(category ? `memory.categories.${category}` : 'memory.allCategories')}
      isSelected={category === value}
      onPress={() => onChange(category)}
    />
  ));
}
