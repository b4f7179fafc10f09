import { GoalDetailScreen } from './GoalDetailScreen';
import { GoalFormScreen } from './GoalFormScreen';

export const goalScreens = [
  { name: 'GoalDetail', component: GoalDetailScreen, accessStates: ['unlocked'] },
  { name: 'GoalForm', component: GoalFormScreen, accessStates: ['unlocked'] },
];
