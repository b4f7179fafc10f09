import { HealthStatusScreen } from './HealthStatusScreen';

export const healthScreens = [
  { name: 'HealthStatus', component: HealthStatusScreen, accessStates: ['unlocked'] },
];
