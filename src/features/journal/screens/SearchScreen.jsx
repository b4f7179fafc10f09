import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NavigationBar, Screen, SearchField } from '@/shared/components';
import { MAX_SEARCH_LENGTH } from '@morrow/functions/domain/searchTerms';
import { SearchResults } from '../components/SearchResults';

export function SearchScreen() {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');

  const header = (
    <NavigationBar>
      <SearchField
        autoFocus
        label={t('journal.search.label')}
        maxLength={MAX_SEARCH_LENGTH}
        value={searchText}
        onChangeText={setSearchText}
      />
    </NavigationBar>
  );

  return (
    <Screen isScrollable={false} header={header}>
      <SearchResults searchText={searchText.trim()} />
    </Screen>
  );
}
