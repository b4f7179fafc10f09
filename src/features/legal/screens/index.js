import { LegalScreen } from './LegalScreen';

const accessStates = ['signedOut', 'onboarding', 'locked', 'unlocked'];

export const legalScreens = [
  { name: 'Privacy', component: LegalScreen, accessStates },
  { name: 'Terms', component: LegalScreen, accessStates },
];
