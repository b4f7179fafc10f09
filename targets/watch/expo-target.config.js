/** @type {import('@bacons/apple-targets/app.plugin').Config} */
module.exports = {
  type: 'watch',
  name: 'MorrowWatch',
  displayName: 'Morrow',
  icon: '../../assets/images/icon.png',
  deploymentTarget: '10.0',
  frameworks: ['CoreMotion', 'HealthKit', 'WatchConnectivity'],
  entitlements: {
    'com.apple.developer.healthkit': true,
    'com.apple.developer.usernotifications.time-sensitive': true,
  },
};
