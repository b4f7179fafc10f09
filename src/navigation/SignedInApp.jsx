import { AlarmEffects } from '@/features/alarm/components/AlarmEffects';
import { useHealthSync } from '@/features/health/hooks/useHealthSync';
import { useCoachReplies } from '@/features/journal/hooks/useCoachReplies';
import { NotificationEffects } from '@/features/notifications/components/NotificationEffects';
import { SignOutButton } from '@/features/settings/components/SignOutButton';
import { useSubscriptionSync } from '@/features/subscription/hooks/useSubscriptionSync';
import { RejectedWritesBanner } from '@/features/sync/components/RejectedWritesBanner';
import { useResumeSync } from '@/features/sync/hooks/useResumeSync';
import { useTimeZoneSync } from '@/features/sync/hooks/useTimeZoneSync';
import { QueryBoundary, Screen } from '@/shared/components';
import { useIsEntitled, useUser, useUserQuery } from '@/shared/hooks/useUser';
import { ScreenStack } from './ScreenStack';
import { useTabPrefetch } from './useTabPrefetch';

/** Runs the work that needs a subscription and belongs to no single screen. */
function UnlockedEffects() {
  useResumeSync();
  useCoachReplies();
  useHealthSync();
  useTabPrefetch();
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
  useSubscriptionSync();

  return (
    <>
      <RejectedWritesBanner>
        <ScreenStack accessState={accessState} />
      </RejectedWritesBanner>
      <AlarmEffects accessState={accessState} />
      <NotificationEffects accessState={accessState} />
      {accessState === 'unlocked' && <UnlockedEffects />}
    </>
  );
}

export function SignedInApp() {
  const userQuery = useUserQuery();

  if (userQuery.status === 'ready') return <UserApp />;
  return (
    <Screen footer={userQuery.status !== 'loading' && <SignOutButton />}>
      <QueryBoundary query={userQuery} />
    </Screen>
  );
}
