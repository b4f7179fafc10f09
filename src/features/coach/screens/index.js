import { CoachStyleScreen } from './CoachStyleScreen';

export const coachScreens = [
  { name: 'CoachStyle', component: CoachStyleScreen, accessStates: ['unlocked'] },
];
