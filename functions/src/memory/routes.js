export const memoryRoutes = [];
