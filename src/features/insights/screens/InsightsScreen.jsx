import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Screen, SegmentedControl, TitleBar } from '@/shared/components';
import { spacing } from '@/shared/theme';
import { ChartsView } from '../components/ChartsView';
import { PatternsView } from '../components/PatternsView';
import { WeeklyView } from '../components/WeeklyView';

const VIEWS = { weekly: WeeklyView, patterns: PatternsView, charts: ChartsView };

export function InsightsScreen({ navigation, route }) {
  const { t } = useTranslation();
  const scrollRef = useRef(null);
  const view = route.params?.view ?? 'weekly';
  const SelectedView = VIEWS[view];

  useEffect(() => {
    scrollRef.current.scrollTo({ y: 0, animated: false });
  }, [view]);

  const header = (
    <>
      <TitleBar title={t('common.tabs.Insights')} />
      <View style={styles.viewPicker}>
        <SegmentedControl
          label={t('insights.viewLabel')}
          options={Object.keys(VIEWS).map((value) => ({
            value,
            label: t(`insights.views.${value}`),
          }))}
          value={view}
          onChange={(value) => navigation.setParams({ view: value })}
        />
      </View>
    </>
  );

  return (
    <Screen hasTabBar header={header} scrollRef={scrollRef}>
      <SelectedView />
    </Screen>
  );
}

const styles = StyleSheet.create({
  viewPicker: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
});
