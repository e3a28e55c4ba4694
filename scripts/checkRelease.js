// Exports the iOS and Android bundles, and checks their sources and the native permissions.
const assert = require('node:assert/strict');
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|e2e|test)\//;

const EXPECTED_IOS_PERMISSIONS = [
  'NSCameraUsageDescription',
  'NSMicrophoneUsageDescription',
  'NSPhotoLibraryAddUsageDescription',
  'NSPhotoLibraryUsageDescription',
];
const UNNEEDED_ANDROID_PERMISSION_PATTERN = /READ_MEDIA|RECORD_AUDIO|LOCATION|ALERT_WINDOW/;

const runExpo = (commandArguments) =>
  execFileSync('npx', ['expo', ...commandArguments], {
    encoding: 'utf8',
    env: { EXPO_PUBLIC_API_URL: 'https://dandle.example', ...process.env },
  });

const readJson = (filePath) => JSON.parse(fs.readFileSync(filePath, 'utf8'));

const checkBundles = (outputDirectory) => {
  // The Hermes compiler has no build for Linux on Arm.
  const hasHermesCompiler = !(process.platform === 'linux' && process.arch === 'arm64');
  const bytecodeArguments = hasHermesCompiler ? [] : ['--no-bytecode'];
  runExpo(['export', '--source-maps', ...bytecodeArguments, '--output-dir', outputDirectory]);

  const { fileMetadata } = readJson(path.join(outputDirectory, 'metadata.json'));
  for (const platform of ['ios', 'android']) {
    const bundlePath = path.join(outputDirectory, fileMetadata[platform].bundle);
    const { sources } = readJson(`${bundlePath}.map`);
    assert(sources.includes('/App.js'), `The ${platform} source map does not list /App.js`);
    assert.deepEqual(
      sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source)),
      [],
    );
    const sizeMb = fs.statSync(bundlePath).size / 1e6;
    console.log(`${platform} bundle: ${sizeMb.toFixed(2)} MB, ${sources.length} modules`);
  }
};

const checkPermissions = () => {
  const { ios, android } = JSON.parse(runExpo(['config', '--type', 'introspect', '--json']));
  for (const key of EXPECTED_IOS_PERMISSIONS) {
    assert.match(ios.infoPlist[key], /^Dandle /, `${key} has a library's default text`);
  }
  assert.deepEqual(ios.entitlements, {});
  assert.deepEqual(
    android.permissions.filter((name) => UNNEEDED_ANDROID_PERMISSION_PATTERN.test(name)),
    [],
  );
};

const outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'dandle-export-'));
try {
  checkBundles(outputDirectory);
  checkPermissions();
} finally {
  fs.rmSync(outputDirectory, { recursive: true, force: true });
}
