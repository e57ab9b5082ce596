const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// For phones Metro takes this package's CommonJS build, which brings a second copy of react-hook-form.
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(
    name === '@hookform/resolvers/zod' ? { ...context, mainFields: ['module'] } : context,
    name,
    platform,
  );

module.exports = config;
