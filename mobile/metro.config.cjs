const { getSentryExpoConfig } = require("@sentry/react-native/metro");

// Sentry's session replay for browsers would take each bundle past its limit of 8 MB.
module.exports = getSentryExpoConfig(__dirname, { includeWebReplay: false });
