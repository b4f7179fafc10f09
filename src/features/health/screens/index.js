export const healthScreens = [];
