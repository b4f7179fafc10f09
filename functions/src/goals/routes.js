export const goalRoutes = [];
