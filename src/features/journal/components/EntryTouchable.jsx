import { useTranslation } from 'react-i18next';
import { Touchable } from '@/shared/components';
import { playHaptic } from '@/shared/utils/haptics';

/** A touch that starts a scroll within this time does not dim the entry. */
const PRESS_DELAY_MS = 120;

/** A part of an entry that opens its menu on a long press, or through a screen reader action. */
export function EntryTouchable({ onOpenMenu, ...touchableProps }) {
  const { t } = useTranslation();

  function openMenu() {
    playHaptic('light');
    onOpenMenu();
  }

  const menuProps = onOpenMenu && {
    onLongPress: openMenu,
    accessibilityActions: [{ name: 'longpress', label: t('journal.menu.open') }],
    onAccessibilityAction: openMenu,
  };
  return (
    <Touchable
      role={touchableProps.onPress && 'button'}
      unstable_pressDelay={PRESS_DELAY_MS}
      {...menuProps}
      {...touchableProps}
    />
  );
}
