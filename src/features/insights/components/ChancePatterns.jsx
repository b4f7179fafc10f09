import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/shared/components';
import { colors, sizes } from '@/shared/theme';
import { PatternCard } from './PatternCard';

export function ChancePatterns({ patterns, isOpenByDefault }) {
  const { t } = useTranslation();
  const [isOpen = isOpenByDefault, setIsOpen] = useState();
  const Chevron = isOpen ? ChevronUp : ChevronDown;
  if (patterns.length === 0) return null;

  return (
    <>
      <ListRow
        aria-expanded={isOpen}
        title={t('insights.patterns.chance.title')}
        subtitle={t('insights.patterns.chance.count', { count: patterns.length })}
        trailing={<Chevron size={sizes.icon} color={colors.textSubtle} />}
        onPress={() => setIsOpen(!isOpen)}
      />
      {isOpen && patterns.map((pattern) => <PatternCard key={pattern.id} pattern={pattern} />)}
    </>
  );
}
