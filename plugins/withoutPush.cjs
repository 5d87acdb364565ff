// Reminders are local notifications, but expo-notifications always asks Apple for the push capability.
const { withEntitlementsPlist } = require("expo/config-plugins");

module.exports = (config) =>
  withEntitlementsPlist(config, (current) => {
    delete current.modResults["aps-environment"];
    return current;
  });
