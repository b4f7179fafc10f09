import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { COACH_APPEARANCE } from '@/features/coach/utils/coachAppearance';
import { Chip, MessageView } from '@/shared/components';
import { useLocalValue } from '@/shared/hooks/useLocalValue';
import { useUser } from '@/shared/hooks/useUser';
import { colors, containerPresets } from '@/shared/theme';
import { LOCAL_VALUES } from '@/storage/storageKeys';

const STARTER_KEYS = ['tired', 'sleep', 'win'];

export function EmptyThread({ onSelectStarter }) {
  const { t } = useTranslation();
  const { coachStyle } = useUser();
  const [draft, saveDraft] = useLocalValue(LOCAL_VALUES.composerDraft, '');
  const starters = STARTER_KEYS.map((key) => t(`journal.empty.starters.${key}`));

  function selectStarter(starter) {
    saveDraft(`${draft.trimEnd()} ${starter} `.trimStart());
    onSelectStarter();
  }

  return (
    <MessageView
      {...COACH_APPEARANCE[coachStyle]}
      title={t('journal.empty.title')}
      message={t('journal.empty.message')}
    >
      <View style={containerPresets.centered}>
        {starters.map((starter) => (
          <Chip
            key={starter}
            label={`${starter}…`}
            color={colors.textSecondary}
            onPress={() => selectStarter(starter)}
          />
        ))}
      </View>
    </MessageView>
  );
}
