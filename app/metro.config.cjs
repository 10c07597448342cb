const { getSentryExpoConfig } = require('@sentry/react-native/metro');

// Expo's default configuration, plus the debug ids that match crash reports to source maps.
const config = getSentryExpoConfig(__dirname);

// Paper requires this icon set optionally, as a default. The theme gives it Ionicons instead.
config.resolver.blockList = [
  ...config.resolver.blockList,
  /@expo[\\/]vector-icons[\\/]MaterialCommunityIcons\.js$/,
];

// Metro caches modules with these values inlined. Without this, a build can get an earlier server.
config.cacheVersion = [
  config.cacheVersion,
  process.env.EXPO_PUBLIC_SERVER_URL,
  process.env.EXPO_PUBLIC_SENTRY_DSN,
].join();

module.exports = config;
