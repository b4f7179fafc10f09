export const legalScreens = [];
