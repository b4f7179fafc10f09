export const experimentRoutes = [];
