function assertHttpsApiUrl(apiUrl = "") {
  if (!URL.canParse(apiUrl) || !apiUrl.startsWith("https://")) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be an https:// URL in a production build, received "${apiUrl}". ` +
        "Set it in the environment or in mobile/.env.",
    );
  }
}

export default function createAppConfig({ config }) {
  // Expo CLI sets NODE_ENV to "production" whenever it bundles for a release.
  if (process.env.NODE_ENV === "production") {
    assertHttpsApiUrl(process.env.EXPO_PUBLIC_API_URL);
  }

  // The Sentry plugin adds a source map upload step, which fails without a Sentry account.
  const sentryPlugins = process.env.EXPO_PUBLIC_SENTRY_DSN ? ["@sentry/react-native/expo"] : [];
  return { ...config, plugins: [...config.plugins, ...sentryPlugins] };
}
