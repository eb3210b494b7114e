// These read the project's files. Nothing here runs Gradle.
import fs from 'node:fs';
import { app, inProject, manifest, read } from './files.js';

const MAIN = 'android/app/src/main';
const androidManifest = read(MAIN, 'AndroidManifest.xml');
const activity = read(MAIN, 'java/app/lawncarecrew/MainActivity.kt');
const gradle = read('android/app/build.gradle');

const permissionsIn = (xml) =>
  [...xml.matchAll(/<uses-permission[^>]*"android\.permission\.(\w+)"[^>]*>/g)].map(
    ([tag, name]) => ({ name, removed: tag.includes('tools:node="remove"') }),
  );

test('the name and version are those of app.json and package.json', () => {
  expect(read(MAIN, 'res/values/strings.xml')).toContain(`>${app.displayName}<`);
  expect(activity).toContain(`getMainComponentName(): String = "${app.name}"`);
  expect(gradle).toContain(`versionName "${manifest.version}"`);
});

test("with the libraries' manifests merged in, the app has four permissions and no location", () => {
  const libraries = Object.keys(manifest.devDependencies)
    .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter((path) => fs.existsSync(inProject(path)))
    .flatMap((path) => permissionsIn(read(path)));
  expect(libraries).toContainEqual({ name: 'WRITE_EXTERNAL_STORAGE', removed: false });

  const all = [...permissionsIn(androidManifest), ...libraries];
  const kept = new Set(all.map(({ name }) => name));
  for (const { name, removed } of all) if (removed) kept.delete(name);
  expect([...kept].sort()).toEqual(['ACCESS_NETWORK_STATE', 'CAMERA', 'INTERNET', 'VIBRATE']);
});

test("cleartext is left to React Native's Gradle plugin, which allows it in debug only", () => {
  expect(androidManifest).toContain('android:usesCleartextTraffic="${usesCleartextTraffic}"');
  expect(androidManifest).not.toContain('networkSecurityConfig');
  expect(gradle).not.toContain('usesCleartextTraffic');
});

test.each(['cloud-backup', 'device-transfer'])('app data stays out of %s', (route) => {
  expect(androidManifest).toContain('android:allowBackup="false"');
  expect(androidManifest).toContain('android:dataExtractionRules="@xml/data_extraction_rules"');
  const [, rules] = read(MAIN, 'res/xml/data_extraction_rules.xml').split(`${route}>`);
  for (const domain of ['root', 'file', 'database', 'sharedpref']) {
    expect(rules).toContain(`<exclude domain="${domain}" path="." />`);
  }
});

test("a release is signed with the builder's key, never the debug key", () => {
  expect(gradle).toMatch(/release \{\s+signingConfig signingConfigs\.release/);
  expect(gradle).not.toMatch(/signingConfigs\.debug|debug\.keystore/);
});

test('a release checks the server address first, and bundles again when it changes', () => {
  expect(gradle).toMatch(/"checkReleaseSettings".*\n.*scripts\/require-https\.js/);
  expect(gradle).toMatch(/"preReleaseBuild".*dependsOn\(checkReleaseSettings\)/);
  expect(gradle).toMatch(/"createBundleReleaseJsAndAssets".*inputs\.file.*app\.json/);
});

test('the activity is set up as the navigation and keyboard libraries ask', () => {
  expect(activity).toMatch(/fragmentFactory = RNScreensFragmentFactory\(\)\s+super\.onCreate/);
  expect(androidManifest).toContain('android:enableOnBackInvokedCallback="false"');
  expect(androidManifest).toContain('android:windowSoftInputMode="adjustResize"');
});

test('every resource that the manifest, theme and icon name exists', () => {
  const files = fs.readdirSync(inProject(MAIN, 'res'), { recursive: true });
  const xmlFiles = files.filter((file) => file.endsWith('.xml'));
  const xml = androidManifest + xmlFiles.map((file) => read(MAIN, 'res', file)).join('');
  const references = [...xml.matchAll(/[">]@(color|mipmap|string|style|xml)\/(\w+)/g)];
  const missing = references.filter(
    ([, type, name]) =>
      !xml.includes(`<${type} name="${name}"`) &&
      !files.some((file) => file.startsWith(type) && file.includes(`${name}.`)),
  );
  expect(references.length).toBeGreaterThan(0);
  expect(missing).toEqual([]);
});
