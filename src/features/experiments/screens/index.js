export const experimentScreens = [];
