const fs = require('node:fs');
const path = require('node:path');

const { DOMParser, onErrorStopParsing } = require('@xmldom/xmldom');

const { darkColors, lightColors } = require('../../src/theme/colors');

const APP_DIRECTORY = path.join(__dirname, '../../android/app');
const RESOURCE_DIRECTORY = path.join(APP_DIRECTORY, 'src/main/res');
const MANIFEST_PATH = path.join(APP_DIRECTORY, 'src/main/AndroidManifest.xml');

const resourcePaths = fs
  .readdirSync(RESOURCE_DIRECTORY, { recursive: true })
  .filter(name => path.extname(name))
  .map(name => path.join(RESOURCE_DIRECTORY, name));
const xmlPaths = [MANIFEST_PATH, ...resourcePaths.filter(name => name.endsWith('.xml'))];

function findElements(xmlPath, tagName) {
  const parser = new DOMParser({ onError: onErrorStopParsing });
  const document = parser.parseFromString(fs.readFileSync(xmlPath, 'utf8'), 'text/xml');
  return [...document.getElementsByTagName(tagName)];
}

function readManifestValues(tagName, attribute) {
  return findElements(MANIFEST_PATH, tagName)
    .filter(element => element.getAttribute('tools:node') !== 'remove')
    .map(element => element.getAttribute(`android:${attribute}`));
}

/** Lists the resources in a file the way that XML refers to them, such as `@color/app_primary`. */
function listResourceNames(resourcePath) {
  const [type] = path.basename(path.dirname(resourcePath)).split('-');
  if (type !== 'values') {
    return [`@${type}/${path.parse(resourcePath).name}`];
  }
  return findElements(resourcePath, '*').map(
    element => `@${element.tagName}/${element.getAttribute('name')}`,
  );
}

test('every XML file is well formed', () => {
  expect(() => xmlPaths.forEach(xmlPath => findElements(xmlPath, '*'))).not.toThrow();
});

test('every resource that the XML or a notification names exists', () => {
  const references = xmlPaths
    .flatMap(xmlPath => fs.readFileSync(xmlPath, 'utf8').match(/@\w+\/\w+/g) ?? [])
    // AppCompat provides the abc_ resources.
    .filter(reference => !reference.includes('/abc_'));
  expect(resourcePaths.flatMap(listResourceNames)).toEqual(
    expect.arrayContaining([...references, '@drawable/ic_notification']),
  );
});

test.each([
  'ACCESS_COARSE_LOCATION',
  'BLUETOOTH_CONNECT',
  'CAMERA',
  'POST_NOTIFICATIONS',
  'RECORD_AUDIO',
])('declares %s, which the app requests at run time', permission => {
  expect(readManifestValues('uses-permission', 'name')).toContain(
    `android.permission.${permission}`,
  );
});

test('declares the permission of each foreground service type', () => {
  const permissions = readManifestValues('service', 'foregroundServiceType')
    .flatMap(types => types?.split('|') ?? [])
    .map(type => `android.permission.FOREGROUND_SERVICE_${type.toUpperCase()}`);
  expect(permissions).toHaveLength(2);
  expect(readManifestValues('uses-permission', 'name')).toEqual(
    expect.arrayContaining(permissions),
  );
});

test('opens ortak:// links', () => {
  expect(readManifestValues('data', 'scheme')).toEqual(['ortak']);
});

test('leaves cleartext traffic to the build type', () => {
  expect(readManifestValues('application', 'usesCleartextTraffic')).toEqual([
    '${usesCleartextTraffic}',
  ]);
});

test('signs a release with its own key', () => {
  const buildScript = fs.readFileSync(path.join(APP_DIRECTORY, 'build.gradle'), 'utf8');
  expect(buildScript).toMatch(/release \{\s+signingConfig signingConfigs\.release\s/);
});

test.each([
  ['values', lightColors],
  ['values-night', darkColors],
])("%s repeats the theme's colours", (directory, { background, primary, secondary }) => {
  const colors = findElements(path.join(RESOURCE_DIRECTORY, directory, 'colors.xml'), 'color');
  expect(
    Object.fromEntries(colors.map(color => [color.getAttribute('name'), color.textContent])),
  ).toMatchObject({
    app_background: background,
    app_primary: primary,
    app_secondary: secondary,
  });
});
