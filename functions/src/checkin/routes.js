export const checkInRoutes = [];
