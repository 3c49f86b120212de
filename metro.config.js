const { getSentryExpoConfig } = require('@sentry/react-native/metro');

// The address is compiled into the bundle. Without it, the app would report every request as "no connection".
const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
if (!/^https?:\/\/./.test(apiUrl)) {
  throw new Error(
    `EXPO_PUBLIC_API_URL must be the server's http(s) URL, but is "${apiUrl}". See docs/phone-builds.md, or run \`npm run dev\` for the browser preview.`,
  );
}

// Expo's default configuration, plus the debug ids that link crash reports to source maps.
module.exports = getSentryExpoConfig(__dirname, { includeWebReplay: false });
