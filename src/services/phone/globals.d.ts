/** Globals that exist on a phone but that React Native's types omit. */
declare const performance: { now(): number };
/** Installed by react-native-get-random-values. */
declare const crypto: { getRandomValues(bytes: Uint8Array): Uint8Array };
/** Inlined by Babel at build time. */
declare const process: { env: { SAMETICK_SERVER_URL?: string } };
