import { useNavigation } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { AlarmChip } from '@/features/alarm/components/AlarmChip';
import { CheckInBanner } from '@/features/checkin/components/CheckInBanner';
import { CoachStyleChip } from '@/features/coach/components/CoachStyleChip';
import { WeeklyCardNotice } from '@/features/insights/components/WeeklyCardNotice';
import { ChipRow, IconButton, TitleBar } from '@/shared/components';

/** The title, with the chips and the check-in banner, which give their space to the keyboard. */
export function JournalHeader() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);

  return (
    <>
      <TitleBar title={t('journal.title')}>
        <IconButton
          icon={Search}
          label={t('journal.search.open')}
          onPress={() => navigation.navigate('JournalSearch')}
        />
        <IconButton
          icon={Settings}
          label={t('journal.openSettings')}
          onPress={() => navigation.navigate('Settings')}
        />
      </TitleBar>
      <View style={isKeyboardVisible && styles.hidden}>
        <ChipRow>
          <CoachStyleChip />
          <AlarmChip />
        </ChipRow>
        <ChipRow>
          <CheckInBanner />
          <WeeklyCardNotice />
        </ChipRow>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  hidden: { display: 'none' },
});
