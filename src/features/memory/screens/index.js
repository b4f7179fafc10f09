export const memoryScreens = [];
