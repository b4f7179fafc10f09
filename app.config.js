const { getRequiredVariable } = require('@morrow/functions/config');

/** Adds the values that differ between deployments to app.json. `.env.example` lists them. */
module.exports = ({ config }) => ({
  ...config,
  ios: {
    ...config.ios,
    bundleIdentifier: getRequiredVariable('APP_ID'),
    appleTeamId: getRequiredVariable('APPLE_TEAM_ID'),
  },
  android: { ...config.android, package: getRequiredVariable('APP_ID') },
  extra: {
    firebase: {
      apiKey: getRequiredVariable('FIREBASE_API_KEY'),
      projectId: getRequiredVariable('FIREBASE_PROJECT_ID'),
      apiUrl: getRequiredVariable('API_URL'),
    },
    sentryDsn: getRequiredVariable('SENTRY_DSN'),
  },
});
