const { withEntitlementsPlist } = require('expo/config-plugins');

/**
 * Removes the iOS push entitlement, which expo-notifications adds and local notifications do not need.
 * List it before that plugin, because mods run in reverse order.
 */
const withoutPushEntitlement = (config) =>
  withEntitlementsPlist(config, (entitlementsConfig) => {
    const { 'aps-environment': pushEnvironment, ...modResults } = entitlementsConfig.modResults;
    return { ...entitlementsConfig, modResults };
  });

module.exports = withoutPushEntitlement;
