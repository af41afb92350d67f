/** @type {import('@bacons/apple-targets/app.plugin').Config} */
module.exports = {
  type: 'watch',
  name: 'WalkMapWatch',
  displayName: 'Walk Map',
  bundleIdentifier: '.watch',
  deploymentTarget: '10.0',
  icon: '../../assets/icon.png',
  frameworks: ['CoreLocation', 'HealthKit', 'WatchConnectivity'],
  entitlements: { 'com.apple.developer.healthkit': true },
};
