// npm run check:phone: checks the native configuration and the bundles for iOS and Android.

import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { findBundleProblems } from './findBundleProblems.js';
import { findInfoPlistProblems, findManifestProblems } from './findNativeConfigProblems.js';
import { exportBundles, generateNativeConfig } from './generateBuildFiles.js';

function reportProblems(subject, problems) {
  console.log(`${subject}: ${problems.length === 0 ? 'ok' : 'FAILED'}`);
  problems.forEach((problem) => console.log(`  ${problem}`));
  if (problems.length > 0) process.exitCode = 1;
}

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'pare-phone-'));
try {
  const { infoPlist, manifests } = await generateNativeConfig(path.join(temporaryDirectory, 'app'));
  reportProblems('Info.plist', findInfoPlistProblems(infoPlist));
  reportProblems('AndroidManifest.xml', findManifestProblems(manifests));

  const sources = exportBundles(path.join(temporaryDirectory, 'bundles'));
  reportProblems('iOS bundle', findBundleProblems(sources.ios));
  reportProblems('Android bundle', findBundleProblems(sources.android));
} finally {
  rmSync(temporaryDirectory, { recursive: true });
}
