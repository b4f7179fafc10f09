import { FactScreen } from './FactScreen';
import { MemoryScreen } from './MemoryScreen';
import { ReplyContextScreen } from './ReplyContextScreen';

export const memoryScreens = [
  { name: 'Memory', component: MemoryScreen, accessStates: ['unlocked'] },
  { name: 'MemoryFact', component: FactScreen, accessStates: ['unlocked'] },
  { name: 'ReplyContext', component: ReplyContextScreen, accessStates: ['unlocked'] },
];
