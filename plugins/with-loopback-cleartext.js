const { mkdirSync, writeFileSync } = require('node:fs');
const path = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

const RESOURCE_NAME = 'network_security_config';

const RULES_BY_SOURCE_SET = {
  main: `<base-config cleartextTrafficPermitted="false" />
  <domain-config cleartextTrafficPermitted="true">
    <domain includeSubdomains="false">127.0.0.1</domain>
    <domain includeSubdomains="false">localhost</domain>
  </domain-config>`,
  // A development build loads its JavaScript from Metro, over HTTP on the local network.
  debug: '<base-config cleartextTrafficPermitted="true" />',
};

function writeSecurityConfigs(androidDirectory) {
  for (const [sourceSet, rules] of Object.entries(RULES_BY_SOURCE_SET)) {
    const directory = path.join(androidDirectory, 'app/src', sourceSet, 'res/xml');
    mkdirSync(directory, { recursive: true });
    writeFileSync(
      path.join(directory, `${RESOURCE_NAME}.xml`),
      `<?xml version="1.0" encoding="utf-8"?>\n<network-security-config>\n  ${rules}\n</network-security-config>\n`,
    );
  }
}

/** Android release builds forbid HTTP. This allows it on loopback only, where the gateway listens. */
module.exports = function withLoopbackCleartext(config) {
  const configWithResources = withDangerousMod(config, [
    'android',
    (modConfig) => {
      writeSecurityConfigs(modConfig.modRequest.platformProjectRoot);
      return modConfig;
    },
  ]);
  return withAndroidManifest(configWithResources, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:networkSecurityConfig'] = `@xml/${RESOURCE_NAME}`;
    return modConfig;
  });
};
