import { useTranslation } from 'react-i18next';
import { useAuth } from '@/features/auth/hooks/useAuth';
import { useCoachReplies } from '@/features/journal/hooks/useCoachReplies';
import { RejectedWritesBanner } from '@/features/sync/components/RejectedWritesBanner';
import { useResumeSync } from '@/features/sync/hooks/useResumeSync';
import { useTimeZoneSync } from '@/features/sync/hooks/useTimeZoneSync';
import { Button, QueryBoundary, Screen } from '@/shared/components';
import { useIsEntitled, useUser, useUserQuery } from '@/shared/hooks/useUser';
import { ScreenStack } from './ScreenStack';

/** Runs the work that needs a subscription and belongs to no single screen. */
function UnlockedEffects() {
  useResumeSync();
  useCoachReplies();
  return null;
}

function useAccessState() {
  const { isOnboarded } = useUser();
  const isEntitled = useIsEntitled();
  if (!isOnboarded) return 'onboarding';
  return isEntitled ? 'unlocked' : 'locked';
}

function UserApp() {
  const accessState = useAccessState();
  useTimeZoneSync();

  return (
    <>
      <ScreenStack accessState={accessState} />
      <RejectedWritesBanner />
      {accessState === 'unlocked' && <UnlockedEffects />}
    </>
  );
}

export function SignedInApp() {
  const { t } = useTranslation();
  const { signOut } = useAuth();
  const userQuery = useUserQuery();

  if (userQuery.status === 'ready') return <UserApp />;
  return (
    <Screen
      footer={
        userQuery.status !== 'loading' && (
          <Button variant="plain" label={t('settings.signOut')} onPress={signOut} />
        )
      }
    >
      <QueryBoundary query={userQuery} />
    </Screen>
  );
}
