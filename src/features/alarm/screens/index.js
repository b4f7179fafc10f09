import { AlarmRingingScreen } from './AlarmRingingScreen';
import { AlarmScreen } from './AlarmScreen';

export const alarmScreens = [
  { name: 'Alarm', component: AlarmScreen, accessStates: ['unlocked'] },
  {
    name: 'AlarmRinging',
    component: AlarmRingingScreen,
    accessStates: ['onboarding', 'locked', 'unlocked'],
    options: { animation: 'fade', gestureEnabled: false },
  },
];
