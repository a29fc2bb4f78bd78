const { withEntitlementsPlist } = require("expo/config-plugins");

/**
 * Removes the entitlement that expo-notifications adds: the reminder is a local notification.
 * Plugins apply in reverse order, so app.json lists this one before expo-notifications.
 */
module.exports = function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (entitlementsConfig) => {
    delete entitlementsConfig.modResults["aps-environment"];
    return entitlementsConfig;
  });
};
