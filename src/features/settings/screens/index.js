import { SettingsScreen } from './SettingsScreen';

export const settingsScreens = [
  { name: 'Settings', component: SettingsScreen, accessStates: ['locked', 'unlocked'] },
];
