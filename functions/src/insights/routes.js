export const insightRoutes = [];
