import { EntryScreen } from './EntryScreen';
import { PhotoScreen } from './PhotoScreen';
import { SearchScreen } from './SearchScreen';

export const journalScreens = [
  { name: 'JournalEntry', component: EntryScreen, accessStates: ['unlocked'] },
  { name: 'JournalPhoto', component: PhotoScreen, accessStates: ['unlocked'] },
  { name: 'JournalSearch', component: SearchScreen, accessStates: ['unlocked'] },
];
