const { withEntitlementsPlist } = require('expo/config-plugins');

/**
 * Removes the remote push entitlement that expo-notifications always adds. Local notifications do
 * not need it, and a free Apple account cannot sign it. Mods run in reverse order, so app.json
 * lists this plugin before expo-notifications.
 */
const withoutPushEntitlement = (config) =>
  withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });

module.exports = withoutPushEntitlement;
