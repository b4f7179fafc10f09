import UserRound from 'lucide-react-native/icons/user-round';
import { useStore } from 'zustand';
import { useServices } from '@/services/ServicesContext';
import { ListGroup, ListRow } from '@/shared/components';
import { colors } from '@/shared/theme';
import { DevPanel } from './DevPanel';
import { TEST_ACCOUNTS } from '../functions/seed/testAccounts.js';

/** Takes the place of Apple's and Google's sign-in pages. */
export function AccountPicker() {
  const { resolveEmail } = useStore(useServices().signIn.store);
  if (!resolveEmail) return null;

  return (
    <DevPanel title="Test accounts" onClose={() => resolveEmail(null)}>
      <ListGroup>
        {TEST_ACCOUNTS.map(({ label, email }) => (
          <ListRow
            key={email}
            icon={UserRound}
            color={colors.accent}
            title={label}
            subtitle={email}
            onPress={() => resolveEmail(email)}
          />
        ))}
      </ListGroup>
    </DevPanel>
  );
}
