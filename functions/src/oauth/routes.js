export const oauthRoutes = [];
