export const journalScreens = [];
