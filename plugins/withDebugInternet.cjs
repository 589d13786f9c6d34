// app.json blocks INTERNET in the main manifest. Debug builds need it to reach Metro, so this
// plugin declares it in their manifests, which take priority in the manifest merge.

const path = require('node:path');
const { AndroidConfig, withDangerousMod } = require('expo/config-plugins');

const INTERNET = 'android.permission.INTERNET';
const DEBUG_BUILD_TYPES = ['debug', 'debugOptimized'];

async function addInternetPermission(manifestPath) {
  const manifest = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
  AndroidConfig.Permissions.removePermissions(manifest, [INTERNET]);
  manifest.manifest['uses-permission'].push({
    $: { 'android:name': INTERNET, 'tools:node': 'replace' },
  });
  await AndroidConfig.Manifest.writeAndroidManifestAsync(manifestPath, manifest);
}

module.exports = function withDebugInternet(config) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const sourceDirectory = path.join(modConfig.modRequest.platformProjectRoot, 'app', 'src');
      for (const buildType of DEBUG_BUILD_TYPES) {
        await addInternetPermission(path.join(sourceDirectory, buildType, 'AndroidManifest.xml'));
      }
      return modConfig;
    },
  ]);
};
