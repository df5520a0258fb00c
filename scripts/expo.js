// The Expo CLI, kept from calling Expo's servers: the app needs no account and sends nothing.
process.env.EXPO_OFFLINE ??= '1';
process.env.EXPO_NO_TELEMETRY ??= '1';

await import('expo/bin/cli');
