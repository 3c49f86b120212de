import { withPlugins } from 'expo/config-plugins';
import path from 'node:path';
import appConfig from '../../../app.config.js';

const NOTIFICATION_PLUGINS = ['expo-notifications', './plugins/withoutPushEntitlement.js'];

it("leaves no push entitlement when the plugins run in the app's order", async () => {
  const plugins = appConfig.plugins.filter((plugin) => NOTIFICATION_PLUGINS.includes([plugin].flat()[0]));
  const projectRoot = path.resolve(__dirname, '../../..');
  const config = withPlugins({ name: 'ZoneAhead', slug: 'zoneahead', _internal: { projectRoot } }, plugins);
  const modResults = { 'keychain-access-groups': [] };
  const result = await config.mods.ios.entitlements({ ...config, modRequest: {}, modResults });
  expect(result.modResults).toEqual({ 'keychain-access-groups': [] });
});
