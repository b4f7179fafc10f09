import { useTranslation } from 'react-i18next';
import { CoachStylePicker } from '@/features/coach/components/CoachStylePicker';
import { Button, PageHeading, Screen } from '@/shared/components';
import { useUpdateUser, useUser } from '@/shared/hooks/useUser';

export function CoachStep({ header, onComplete }) {
  const { t } = useTranslation();
  const user = useUser();
  const updateUser = useUpdateUser();

  return (
    <Screen header={header} footer={<Button label={t('common.continue')} onPress={onComplete} />}>
      <PageHeading title={t('onboarding.coach.title')} subtitle={t('coach.subtitle')} />
      <CoachStylePicker
        value={user.coachStyle}
        onChange={(coachStyle) => updateUser({ coachStyle })}
      />
    </Screen>
  );
}
