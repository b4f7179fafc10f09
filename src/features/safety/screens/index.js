import { CrisisHelpScreen } from './CrisisHelpScreen';

export const safetyScreens = [
  {
    name: 'CrisisHelp',
    component: CrisisHelpScreen,
    accessStates: ['onboarding', 'locked', 'unlocked'],
  },
];
