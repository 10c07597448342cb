const { getSentryExpoConfig } = require('@sentry/react-native/metro');

// Expo's default configuration, plus the debug ids that match crash reports to source maps.
const config = getSentryExpoConfig(__dirname);

// Paper requires this icon set optionally, as a default. The theme gives it Ionicons instead.
config.resolver.blockList = [
  ...config.resolver.blockList,
  /@expo[\\/]vector-icons[\\/]MaterialCommunityIcons\.js$/,
];

module.exports = config;
