export const goalScreens = [];
