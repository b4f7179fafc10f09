import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EdgeFade, NavigationBar, Screen, SearchField } from '@/shared/components';
import { containerPresets } from '@/shared/theme';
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
      <View style={containerPresets.fill}>
        <SearchResults searchText={searchText.trim()} />
        <EdgeFade edge="top" />
      </View>
    </Screen>
  );
}
