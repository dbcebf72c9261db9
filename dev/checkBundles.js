/** `npm run check:bundles`: the checks of the phone builds that need neither platform's SDK. */
const assert = require('node:assert/strict');
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const { dependencies } = require('../package.json');
const { OUTPUT_DIRECTORY, PROJECT_DIRECTORY } = require('./settings');

const APPLICATION_ID = 'com.ortak.app';
const MAX_BYTECODE_MEGABYTES = 9;
const BUNDLE_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'bundles');
const HERMESC_BY_SYSTEM = { darwin: 'osx-bin/hermesc', linux: 'linux64-bin/hermesc' };

function runCommand(file, commandArguments) {
  return execFileSync(file, commandArguments, {
    cwd: PROJECT_DIRECTORY,
    encoding: 'utf8',
    maxBuffer: Infinity,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}

function runReactNative(...commandArguments) {
  return runCommand('npx', ['react-native', ...commandArguments]);
}

function getPackagePath(...segments) {
  return path.join(PROJECT_DIRECTORY, 'node_modules', ...segments);
}

function hasNativeCode(packageName) {
  return fs.readdirSync(getPackagePath(packageName)).some(name => name.endsWith('.podspec'));
}

function checkAutolinking() {
  const config = JSON.parse(runReactNative('config'));
  assert.equal(config.project.android.applicationId, APPLICATION_ID);
  assert.ok(config.project.ios, 'react-native config finds no iOS project');
  const nativePackages = Object.keys(dependencies)
    .filter(name => name !== 'react-native')
    .filter(hasNativeCode);
  const unlinkedPackages = nativePackages.filter(name => !config.dependencies[name]);
  assert.deepEqual(unlinkedPackages, [], 'packages with native code are not autolinked');
  console.log(`autolinking: ${nativePackages.length} native packages`);
}

/** Bundles and compiles with the flags of the Gradle and Xcode release builds. */
function buildRelease(platform) {
  const bundlePath = path.join(BUNDLE_DIRECTORY, `${platform}.js`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = path.join(BUNDLE_DIRECTORY, `${platform}.hbc`);
  runReactNative(
    'bundle',
    ...['--platform', platform, '--entry-file', 'index.js', '--dev', 'false', '--minify', 'false'],
    ...['--bundle-output', bundlePath, '--sourcemap-output', sourceMapPath],
  );
  runCommand(getPackagePath('hermes-compiler/hermesc', HERMESC_BY_SYSTEM[process.platform]), [
    ...['-O', '-w', '-emit-binary', '-output-source-map'],
    ...['-out', bytecodePath, bundlePath],
  ]);
  return {
    megabytes: fs.statSync(bytecodePath).size / 1e6,
    sources: JSON.parse(fs.readFileSync(sourceMapPath, 'utf8')).sources,
  };
}

function isDevelopmentSource(sourcePath) {
  return /^(dev|e2e|node_modules\/react-native-web)\//.test(
    path.relative(PROJECT_DIRECTORY, sourcePath),
  );
}

function checkRelease(platform) {
  const { megabytes, sources } = buildRelease(platform);
  console.log(`${platform}: ${megabytes.toFixed(2)} MB of bytecode, ${sources.length} modules`);
  assert.deepEqual(sources.filter(isDevelopmentSource), [], `${platform} bundles development code`);
  assert.ok(
    megabytes < MAX_BYTECODE_MEGABYTES,
    `the ${platform} bytecode is over ${MAX_BYTECODE_MEGABYTES} MB`,
  );
}

fs.mkdirSync(BUNDLE_DIRECTORY, { recursive: true });
checkAutolinking();
checkRelease('android');
checkRelease('ios');
