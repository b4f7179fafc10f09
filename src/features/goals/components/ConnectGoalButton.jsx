import { useNavigation } from '@react-navigation/native';
import { ConnectHealthButton } from '@/features/health/components/ConnectHealthButton';
import { getHealthType } from '@morrow/functions/domain/goals';

/** Connects health data. If `goalType` still has none, opens the screen that explains why. */
export function ConnectGoalButton({ goalType }) {
  const navigation = useNavigation();

  function handleSynced({ outcomes }) {
    if (outcomes[getHealthType(goalType)] !== 'data') navigation.navigate('HealthStatus');
  }

  return <ConnectHealthButton isCompact variant="secondary" onSynced={handleSynced} />;
}
