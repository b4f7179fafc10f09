import Wrench from 'lucide-react-native/icons/wrench';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Touchable } from '@/shared/components';
import { colors, containerPresets, radius, sizes } from '@/shared/theme';
import { DevPanel } from './DevPanel';
import { AlarmSection } from './sections/AlarmSection';
import { BillingSection } from './sections/BillingSection';
import { DeviceSection } from './sections/DeviceSection';
import { HealthSection } from './sections/HealthSection';
import { JobsSection } from './sections/JobsSection';
import { MediaSection } from './sections/MediaSection';
import { NetworkSection } from './sections/NetworkSection';
import { PushSection } from './sections/PushSection';

const SECTIONS = [
  NetworkSection,
  BillingSection,
  HealthSection,
  PushSection,
  AlarmSection,
  JobsSection,
  MediaSection,
  DeviceSection,
];

/** A tab on the screen's right edge that opens the controls of the fakes. */
export function DevMenu() {
  const [isOpen, setIsOpen] = useState(false);
  const closeMenu = () => setIsOpen(false);

  return isOpen ? (
    <DevPanel title="Dev menu" onClose={closeMenu}>
      {SECTIONS.map((MenuSection, index) => (
        <MenuSection key={index} onClose={closeMenu} />
      ))}
    </DevPanel>
  ) : (
    <Touchable aria-label="Dev menu" onPress={() => setIsOpen(true)} style={styles.tab}>
      <Wrench size={12} color={colors.textSecondary} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tab: {
    ...containerPresets.centered,
    position: 'absolute',
    top: '45%',
    right: 0,
    width: 18,
    height: sizes.button,
    borderTopLeftRadius: radius.tail,
    borderBottomLeftRadius: radius.tail,
    backgroundColor: colors.control,
  },
});
