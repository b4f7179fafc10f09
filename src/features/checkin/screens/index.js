import { DailyCheckInScreen } from './DailyCheckInScreen';
import { MorningCheckInScreen } from './MorningCheckInScreen';

export const checkInScreens = [
  { name: 'MorningCheckIn', component: MorningCheckInScreen, accessStates: ['unlocked'] },
  { name: 'DailyCheckIn', component: DailyCheckInScreen, accessStates: ['unlocked'] },
];
