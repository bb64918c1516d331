/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = ({ ios }) => ({
  type: 'watch-widget',
  name: 'MiradorComplication',
  displayName: 'Mirador',
  bundleIdentifier: '.watch.complication',
  deploymentTarget: '10.0',
  colors: { $accent: '#ffffff', $widgetBackground: '#000000' },
  entitlements: { 'com.apple.security.application-groups': [`group.${ios.bundleIdentifier}.watch`] },
});
