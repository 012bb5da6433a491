import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { withEntitlementsPlist } from 'expo/config-plugins';
import packageJson from './package.json';

/** Throws unless `apiUrl` is an https address. Only a development server may use plain http. */
function assertReleaseApiUrl(apiUrl) {
  if (!URL.canParse(apiUrl) || new URL(apiUrl).protocol !== 'https:') {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be an https address for a release build, but it is ${apiUrl ? `"${apiUrl}"` : 'not set'}.`,
    );
  }
}

// expo-notifications adds the push entitlement, but Midrail shows only local notifications.
function removePushEntitlement(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
}

export default function buildAppConfig({ config, projectRoot }) {
  // Expo reads only this workspace's .env, and Midrail keeps one at the repository root.
  const envFilePath = join(projectRoot, '../.env');
  if (existsSync(envFilePath)) process.loadEnvFile(envFilePath);
  // The Expo CLI sets NODE_ENV to production whenever it bundles for release.
  if (process.env.NODE_ENV === 'production') assertReleaseApiUrl(process.env.EXPO_PUBLIC_API_URL);
  return removePushEntitlement({ ...config, version: packageJson.version });
}
