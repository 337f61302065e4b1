import Config from 'react-native-config';

const ORIGIN_PATTERN = /^https?:\/\/[^\s/?#@]+$/;

/** Returns the `API_URL` of `.env`, which the native build compiles in. */
export function readApiUrl(): string {
  const apiUrl = (Config.API_URL ?? '').toLowerCase().replace(/\/$/, '');
  if (!ORIGIN_PATTERN.test(apiUrl)) {
    throw new Error(
      `API_URL must be an origin such as https://api.example.com, got "${apiUrl}"`,
    );
  }
  if (!__DEV__ && !apiUrl.startsWith('https://')) {
    throw new Error(
      `API_URL must start with https:// in a release build, got "${apiUrl}"`,
    );
  }
  return apiUrl;
}
