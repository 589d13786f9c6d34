const USAGE_DESCRIPTION_KEYS = [
  'NSCameraUsageDescription',
  'NSPhotoLibraryAddUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

const INTERNET = 'android.permission.INTERNET';

// The storage permissions are declared only up to Android 12.
const RELEASE_PERMISSIONS = [
  'android.permission.CAMERA',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
];

function compareNames(names, expectedNames) {
  return [
    ...expectedNames.filter((name) => !names.includes(name)).map((name) => `${name} is missing`),
    ...names
      .filter((name) => !expectedNames.includes(name))
      .map((name) => `${name} is not allowed`),
  ];
}

/** Returns a message for each problem in the parsed Info.plist. */
export function findInfoPlistProblems(infoPlist) {
  const usageKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));
  const problems = compareNames(usageKeys, USAGE_DESCRIPTION_KEYS);
  for (const key of usageKeys) {
    // The plugins' default texts read "Allow $(PRODUCT_NAME) to ..." and give no reason.
    if (!/^Pare .+\.$/.test(infoPlist[key])) problems.push(`${key} must be a sentence about Pare`);
  }
  if (infoPlist.RCTAsyncStorageExcludeFromBackup !== false) {
    problems.push('RCTAsyncStorageExcludeFromBackup must be false, or a backup has no records');
  }
  return problems;
}

/** Applies Android's manifest merge to the permissions. `manifests` is in ascending priority. */
function mergePermissions(manifests) {
  const permissions = new Set();
  for (const { manifest } of manifests) {
    for (const { $: attributes } of manifest['uses-permission'] ?? []) {
      if (attributes['tools:node'] === 'remove') permissions.delete(attributes['android:name']);
      else permissions.add(attributes['android:name']);
    }
  }
  return [...permissions];
}

/** Returns a message for each problem in the parsed Android manifests. */
export function findManifestProblems({ libraryManifests, mainManifest, debugManifest }) {
  const releaseManifests = [...libraryManifests, mainManifest];
  const problems = compareNames(mergePermissions(releaseManifests), RELEASE_PERMISSIONS);
  if (!mergePermissions([...releaseManifests, debugManifest]).includes(INTERNET)) {
    problems.push(`${INTERNET} is missing in the debug build`);
  }
  return problems;
}
