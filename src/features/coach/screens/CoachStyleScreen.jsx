import Brain from 'lucide-react-native/icons/brain';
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
import { CoachStylePicker } from '../components/CoachStylePicker';

export function CoachStyleScreen({ navigation }) {
  const { t } = useTranslation();
  const user = useUser();
  const updateUser = useUpdateUser();
  const [coachStyle, setCoachStyle] = useState(user.coachStyle);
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
          icon={Brain}
          color={colors.weight}
          title={t('coach.memory.title')}
          subtitle={t('coach.memory.subtitle')}
          onPress={() => navigation.navigate('Memory')}
        />
      </ListGroup>
    </Screen>
  );
}
