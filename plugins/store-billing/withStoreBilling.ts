import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

type Environment = Partial<Record<string, string>>;
type Store = keyof typeof KEYS;

const KEYS = {
  ios: { name: 'EXPO_PUBLIC_REVENUECAT_IOS_KEY', prefix: 'appl_' },
  android: { name: 'EXPO_PUBLIC_REVENUECAT_ANDROID_KEY', prefix: 'goog_' },
};
const WEB_KEY = 'EXPO_PUBLIC_REVENUECAT_WEB_KEY';
const LINKS = ['EXPO_PUBLIC_TERMS_URL', 'EXPO_PUBLIC_PRIVACY_URL'];

/** Names the settings that are wrong, and never prints a key. */
export function faultsIn(env: Environment, stores: Store[]): string[] {
  const valueOf = (name: string) => env[name]?.trim() ?? '';
  const secrets = [KEYS.ios.name, KEYS.android.name, WEB_KEY].filter((name) =>
    valueOf(name).startsWith('sk_'),
  );
  if (secrets.length > 0)
    return secrets.map((name) => `${name} is a secret key, which anyone could read in the app.`);

  const needed = stores.map((store) => KEYS[store]);
  const keyFaults = needed.flatMap(({ name, prefix }) => {
    const key = valueOf(name);
    if (!key) return `${name} is not set, so everything would be free.`;
    if (key.startsWith('test_')) return `${name} is a test key, which sells nothing.`;
    return new RegExp(`^${prefix}\\w+$`).test(key)
      ? []
      : `${name} must be the public key that begins with ${prefix}.`;
  });
  const badLinks =
    needed.length > 0 ? LINKS.filter((name) => !/^https:\/\/\S+\.\S+$/.test(env[name] ?? '')) : [];
  return [...keyFaults, ...badLinks.map((name) => `${name} must be an https address.`)];
}

/** withStoreBuild.ts applies it, with the stores that the build is for. */
const withStoreBilling: ConfigPlugin<{ stores: Store[] }> = (config, { stores }) => {
  // Outside any mod, so that it stops an export of the JavaScript as well as a prebuild.
  const faults = faultsIn(process.env, stores);
  if (faults.length > 0)
    throw new Error(['The store settings are wrong. See docs/release.md.', ...faults].join('\n'));

  return withAndroidManifest(config, (mod) => {
    // With the template's singleTask, a visit to a banking app to approve the payment cancels the purchase.
    AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults).$['android:launchMode'] = 'singleTop';
    return mod;
  });
};

export default withStoreBilling;
