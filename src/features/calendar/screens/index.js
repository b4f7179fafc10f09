import { ItemFormScreen } from './ItemFormScreen';
import { ItemListScreen } from './ItemListScreen';

export const calendarScreens = [
  { name: 'ItemForm', component: ItemFormScreen, accessStates: ['unlocked'] },
  { name: 'ItemList', component: ItemListScreen, accessStates: ['unlocked'] },
];
