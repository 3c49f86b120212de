import withAndroidAccentColor from '../../plugins/withAndroidAccentColor.js';
import withAsyncStorageSize from '../../plugins/withAsyncStorageSize.js';
import withGoogleMapsKeyCheck from '../../plugins/withGoogleMapsKeyCheck.js';
import withoutPushEntitlement from '../../plugins/withoutPushEntitlement.js';

/** Applies the only mod that `plugin` registers to `modResults`, and returns the result. */
async function runPlugin(plugin, modResults, options) {
  const { mods } = plugin({ name: 'App', slug: 'app' }, options);
  const [runMod] = Object.values(mods).flatMap(Object.values);
  return (await runMod({ mods, modRequest: {}, modResults })).modResults;
}

test('the accent colour of the Android theme is the primary colour', async () => {
  const styles = { resources: { style: [{ $: { name: 'AppTheme' }, item: [] }] } };

  const { resources } = await runPlugin(withAndroidAccentColor, styles);

  expect(resources.style).toMatchObject([
    { item: [{ $: { name: 'colorAccent' }, _: '@color/colorPrimary' }] },
  ]);
});

test('a second prebuild replaces the AsyncStorage limit', async () => {
  const property = { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '6' };

  expect(await runPlugin(withAsyncStorageSize, [property])).toEqual([{ ...property, value: '512' }]);
});

test('an Android build without a Maps key stops and names the variable', async () => {
  await expect(runPlugin(withGoogleMapsKeyCheck, {}, { apiKey: '' })).rejects.toThrow('GOOGLE_MAPS_API_KEY');
});

test('only the push entitlement is removed', async () => {
  const entitlements = { 'aps-environment': 'development', 'keychain-access-groups': [] };

  expect(await runPlugin(withoutPushEntitlement, entitlements)).toEqual({ 'keychain-access-groups': [] });
});
