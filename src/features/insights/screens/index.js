export const insightScreens = [];
