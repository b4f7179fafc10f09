import Brain from 'lucide-react-native/icons/brain';
import Compass from 'lucide-react-native/icons/compass';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ListGroup,
  ListRow,
  NavigationBar,
  PageHeading,
  Screen,
  showToast,
} from '@/shared/components';
import { useUpdateUser, useUser } from '@/shared/hooks/useUser';
import { colors } from '@/shared/theme';
import { CoachGoalsSheet } from '../components/CoachGoalsSheet';
import { CoachStylePicker } from '../components/CoachStylePicker';

export function CoachStyleScreen({ navigation }) {
  const { t } = useTranslation();
  const user = useUser();
  const updateUser = useUpdateUser();
  const [coachStyle, setCoachStyle] = useState(user.coachStyle);
  const [isGoalsSheetOpen, setIsGoalsSheetOpen] = useState(false);
  const isCurrentStyle = coachStyle === user.coachStyle;

  async function switchCoach() {
    if (!(await updateUser({ coachStyle }))) return;
    showToast(t('coach.switched'));
    navigation.goBack();
  }

  return (
    <Screen
      header={<NavigationBar />}
      footer={
        <Button
          label={t(isCurrentStyle ? 'coach.current' : 'coach.switch')}
          isDisabled={isCurrentStyle}
          onPress={switchCoach}
        />
      }
    >
      <PageHeading title={t('coach.title')} subtitle={t('coach.subtitle')} />
      <CoachStylePicker value={coachStyle} onChange={setCoachStyle} />
      <ListGroup>
        <ListRow
          icon={Compass}
          color={colors.accent}
          title={t('coach.goals.title')}
          subtitle={user.goalsText || t('coach.goals.empty')}
          onPress={() => setIsGoalsSheetOpen(true)}
        />
        <ListRow
          icon={Brain}
          color={colors.weight}
          title={t('coach.memory.title')}
          subtitle={t('coach.memory.subtitle')}
          onPress={() => navigation.navigate('Memory')}
        />
      </ListGroup>
      {isGoalsSheetOpen && <CoachGoalsSheet onClose={() => setIsGoalsSheetOpen(false)} />}
    </Screen>
  );
}
