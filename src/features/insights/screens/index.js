import { PatternScreen } from './PatternScreen';

export const insightScreens = [
  { name: 'Pattern', component: PatternScreen, accessStates: ['unlocked'] },
];
