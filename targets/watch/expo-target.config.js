/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = ({ ios }) => ({
  type: 'watch',
  name: 'MiradorWatch',
  displayName: 'Mirador',
  bundleIdentifier: '.watch',
  deploymentTarget: '10.0',
  icon: '../../assets/icon.png',
  colors: { $accent: '#ffffff' },
  frameworks: ['SwiftUI', 'WatchConnectivity', 'WidgetKit'],
  entitlements: { 'com.apple.security.application-groups': [`group.${ios.bundleIdentifier}.watch`] },
});
