// The phone checks that need neither Xcode nor the Android SDK.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const PLATFORMS = ['ios', 'android'];
const FACE_DETECTOR = 'react-native-vision-camera-face-detector';
const HERMES_DIRECTORIES = {
  linux: 'linux64-bin',
  darwin: 'osx-bin',
  win32: 'win64-bin',
};
const HERMES_COMPILER = `node_modules/hermes-compiler/hermesc/${HERMES_DIRECTORIES[process.platform]}/hermesc`;

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'arcmin-phone-'));

function runCommand(file, ...args) {
  return execFileSync(file, args, { encoding: 'utf8', maxBuffer: 2 ** 26 });
}

function runReactNative(...args) {
  return runCommand(
    process.execPath,
    'node_modules/react-native/cli.js',
    ...args,
  );
}

function checkBundle(platform) {
  const bundlePath = path.join(outputDirectory, `${platform}.js`);
  const mapPath = `${bundlePath}.map`;
  runReactNative(
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${mapPath}`,
    `--assets-dest=${path.join(outputDirectory, platform)}`,
  );
  const sources = JSON.parse(readFileSync(mapPath, 'utf8')).sources.map(
    source => path.relative('.', source),
  );
  assert.deepEqual(
    sources.filter(source =>
      /^(dev|test|bench)\/|node_modules\/(react-native-web|sql\.js)\//.test(
        source,
      ),
    ),
    [],
    `${platform} bundle must hold no development code`,
  );
  assert.equal(
    sources.some(source => source.includes(FACE_DETECTOR)),
    platform === 'android',
    `${FACE_DETECTOR} must be bundled for android only`,
  );
  runCommand(
    HERMES_COMPILER,
    '-emit-binary',
    '-O',
    '-w',
    '-out',
    `${bundlePath}.hbc`,
    bundlePath,
  );
  console.log(
    `${platform}: release bundle of ${sources.length} modules compiles with Hermes`,
  );
}

function checkAutolinking() {
  const { dependencies } = JSON.parse(runReactNative('config'));
  for (const [name, { platforms }] of Object.entries(dependencies)) {
    assert.ok(platforms.android, `${name} must autolink on android`);
    assert.equal(
      Boolean(platforms.ios),
      name !== FACE_DETECTOR,
      `${name} has the wrong ios link state`,
    );
  }
  console.log(
    `autolinking: ${Object.keys(dependencies).length} native packages, and no ML Kit on ios`,
  );
}

function checkCodegen(platform) {
  const directory = path.join(outputDirectory, `codegen-${platform}`);
  runCommand(
    process.execPath,
    'node_modules/react-native/scripts/generate-codegen-artifacts.js',
    '-p',
    '.',
    '-t',
    platform,
    '-o',
    directory,
  );
  const specFileName =
    platform === 'ios' ? 'ArcminSpec.h' : 'NativeDeviceOpticsSpec.java';
  assert.ok(
    readdirSync(directory, { recursive: true }).some(file =>
      file.endsWith(specFileName),
    ),
    `${platform} codegen must write ${specFileName}`,
  );
  console.log(`${platform}: codegen writes ${specFileName}`);
}

try {
  checkAutolinking();
  PLATFORMS.forEach(checkCodegen);
  PLATFORMS.forEach(checkBundle);
} finally {
  rmSync(outputDirectory, { recursive: true });
}
