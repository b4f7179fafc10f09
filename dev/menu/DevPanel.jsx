import X from 'lucide-react-native/icons/x';
import { Modal } from 'react-native';
import { IconButton, Screen, TitleBar } from '@/shared/components';

export function DevPanel({ title, onClose, children }) {
  const header = (
    <TitleBar title={title}>
      <IconButton icon={X} label="Close" onPress={onClose} />
    </TitleBar>
  );
  return (
    <Modal aria-label={title} statusBarTranslucent onRequestClose={onClose}>
      <Screen header={header}>{children}</Screen>
    </Modal>
  );
}
