import { DeleteAccountScreen } from './DeleteAccountScreen';
import { ExportScreen } from './ExportScreen';
import { SettingsScreen } from './SettingsScreen';

const accessStates = ['locked', 'unlocked'];

export const settingsScreens = [
  { name: 'Settings', component: SettingsScreen, accessStates },
  { name: 'Export', component: ExportScreen, accessStates },
  { name: 'DeleteAccount', component: DeleteAccountScreen, accessStates },
];
