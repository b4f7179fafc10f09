import { ExperimentScreen } from './ExperimentScreen';
import { ExperimentSetupScreen } from './ExperimentSetupScreen';

export const experimentScreens = [
  { name: 'Experiment', component: ExperimentScreen, accessStates: ['unlocked'] },
  { name: 'ExperimentSetup', component: ExperimentSetupScreen, accessStates: ['unlocked'] },
];
