import packageJson from './package.json';

/** Throws unless `apiUrl` is an https address. Only a development server may use plain http. */
function assertReleaseApiUrl(apiUrl) {
  if (!URL.canParse(apiUrl) || new URL(apiUrl).protocol !== 'https:') {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be an https address for a release build, but it is ${apiUrl ? `"${apiUrl}"` : 'not set'}.`,
    );
  }
}

export default function buildAppConfig({ config }) {
  // The Expo CLI sets NODE_ENV to production whenever it bundles for release.
  if (process.env.NODE_ENV === 'production') assertReleaseApiUrl(process.env.EXPO_PUBLIC_API_URL);
  return { ...config, version: packageJson.version };
}
