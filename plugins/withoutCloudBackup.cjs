// Keeps the collection out of Google's cloud backup, while a move to a new phone by cable still carries it.
const { mkdirSync, writeFileSync } = require("node:fs");
const { join } = require("node:path");
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require("expo/config-plugins");

const DOMAINS = ["root", "file", "database", "sharedpref", "external"];

// Secure storage is encrypted with a key that stays on the old phone.
const SECRETS = '<exclude domain="sharedpref" path="SecureStore.xml" />';

const each = (rule) => DOMAINS.map(rule).join("");

const RULES = {
  // Android 12 and later.
  extraction_rules: `<data-extraction-rules>
  <cloud-backup>${each((domain) => `<exclude domain="${domain}" path="." />`)}</cloud-backup>
  <device-transfer>${SECRETS}</device-transfer>
</data-extraction-rules>`,
  // Android 9 to 11. Earlier versions ignore requireFlags, so they get the rules below.
  "../xml-v28/backup_rules": `<full-backup-content>
  ${each((domain) => `<include domain="${domain}" path="." requireFlags="deviceToDeviceTransfer" />`)}${SECRETS}
</full-backup-content>`,
  backup_rules: `<full-backup-content>${each((domain) => `<exclude domain="${domain}" path="." />`)}</full-backup-content>`,
};

const withRuleFiles = (config) =>
  withDangerousMod(config, [
    "android",
    (current) => {
      for (const [name, xml] of Object.entries(RULES)) {
        const file = join(current.modRequest.platformProjectRoot, "app/src/main/res/xml", `${name}.xml`);
        mkdirSync(join(file, ".."), { recursive: true });
        writeFileSync(file, `<?xml version="1.0" encoding="utf-8"?>\n${xml}\n`);
      }
      return current;
    },
  ]);

module.exports = (config) =>
  withAndroidManifest(withRuleFiles(config), (current) => {
    Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(current.modResults).$, {
      "android:dataExtractionRules": "@xml/extraction_rules",
      "android:fullBackupContent": "@xml/backup_rules",
    });
    return current;
  });
