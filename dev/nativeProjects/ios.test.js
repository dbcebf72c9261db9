const { spawnSync } = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

const plist = require('plist');
const xcode = require('xcode');

const { fonts } = require('../../src/theme/tokens');

const IOS_DIRECTORY = path.join(__dirname, '../../ios');

const readFile = name => fs.readFileSync(path.join(IOS_DIRECTORY, name), 'utf8');
const unquote = text => text.replace(/^"|"$/g, '');

const info = plist.parse(readFile('Ortak/Info.plist'));
const project = xcode.project(path.join(IOS_DIRECTORY, 'Ortak.xcodeproj/project.pbxproj'));
const { objects } = project.parseSync().hash.project;

function listResourcePaths() {
  return project
    .pbxResourcesBuildPhaseObj()
    .files.map(buildFile => objects.PBXBuildFile[buildFile.value].fileRef)
    .flatMap(id => objects.PBXVariantGroup[id]?.children.map(child => child.value) ?? [id])
    .map(id => unquote(objects.PBXFileReference[id].path));
}

function readUsageTexts(language) {
  const lines = readFile(`Ortak/${language}.lproj/InfoPlist.strings`).trim().split('\n');
  return Object.fromEntries(lines.map(line => line.match(/^"(\w+)" = "([^"]+)";$/).slice(1)));
}

describe('the Xcode project', () => {
  test('refers only to objects that it defines', () => {
    const definedIds = Object.values(objects).flatMap(Object.keys);
    const usedIds = readFile('Ortak.xcodeproj/project.pbxproj').match(/\b[0-9A-F]{24}\b/g);
    expect(usedIds.filter(id => !definedIds.includes(id))).toEqual([]);
  });

  test('copies only resources that exist', () => {
    const isMissing = name => !fs.existsSync(path.join(IOS_DIRECTORY, name));
    expect(listResourcePaths().filter(isMissing)).toEqual([]);
  });

  test('copies the privacy manifest', () => {
    expect(listResourcePaths()).toContain('Ortak/PrivacyInfo.xcprivacy');
    expect(plist.parse(readFile('Ortak/PrivacyInfo.xcprivacy')).NSPrivacyTracking).toBe(false);
  });

  test.each(['ringtone', 'ringback'])('copies the %s of calls', toneName => {
    expect(listResourcePaths()).toContain(`Ortak/incallmanager_${toneName}.mp3`);
  });

  test.each(Object.values(fonts))('copies and registers the font %s', fontName => {
    expect(listResourcePaths()).toContain(`../assets/fonts/${fontName}.ttf`);
    expect(info.UIAppFonts).toContain(`${fontName}.ttf`);
  });
});

describe('Info.plist', () => {
  const usageKeys = Object.keys(info).filter(key => key.endsWith('UsageDescription'));

  test.each(['tr', 'az', 'ru', 'en'])('has every usage text in %s', language => {
    expect(Object.keys(readUsageTexts(language))).toEqual(usageKeys);
    expect(listResourcePaths()).toContain(`Ortak/${language}.lproj/InfoPlist.strings`);
  });

  test('repeats the English usage texts', () => {
    expect(info).toMatchObject(readUsageTexts('en'));
  });

  test('opens ortak:// links', () => {
    expect(info.CFBundleURLTypes[0].CFBundleURLSchemes).toEqual(['ortak']);
  });

  test('keeps a call running in the background', () => {
    expect(info.UIBackgroundModes).toContain('audio');
  });

  test('has no exception from HTTPS', () => {
    expect(info.NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: false });
  });
});

test.each([
  ['Release', 'API_URL=https://api.example.com', 0],
  ['Release', 'API_URL="https://api.example.com"', 0],
  ['Release', 'API_URL=http://api.example.com', 1],
  ['Release', '# API_URL=https://api.example.com', 1],
  ['Release', null, 1],
  ['Debug', null, 0],
])('a %s build with the setting %p exits with %i', (configuration, setting, expectedStatus) => {
  const root = fs.mkdtempSync(path.join(os.tmpdir(), 'ortak-ios-'));
  fs.mkdirSync(path.join(root, 'ios'));
  if (setting) {
    fs.writeFileSync(path.join(root, '.env.release'), `${setting}\n`);
  }
  const { status } = spawnSync(path.join(IOS_DIRECTORY, 'scripts/check-api-url.sh'), {
    env: { ...process.env, CONFIGURATION: configuration, SRCROOT: path.join(root, 'ios') },
  });
  fs.rmSync(root, { recursive: true });
  expect(status).toBe(expectedStatus);
});
