// Every check of the phone builds that needs neither Xcode nor the Android SDK.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, relative, resolve } from 'node:path';

const ROOT = resolve(import.meta.dirname, '..');
const REACT_NATIVE = 'node_modules/react-native/cli.js';
const AUTOLINKING = 'node_modules/expo/bin/autolinking';
const HERMESC = join(
  ROOT,
  'node_modules/hermes-compiler/hermesc',
  { darwin: 'osx-bin', linux: 'linux64-bin', win32: 'win64-bin' }[
    process.platform
  ],
  'hermesc',
);
// The scripts that Xcode's build phase and Gradle's bundle task call.
const BUNDLERS = {
  ios: 'node_modules/react-native/scripts/bundle.js',
  android: REACT_NATIVE,
};

const output = mkdtempSync(join(tmpdir(), 'apronbook-native-'));

function run(program, ...args) {
  return execFileSync(program, args, {
    cwd: ROOT,
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

function node(...args) {
  return run(process.execPath, ...args);
}

function linkedLibraries(configJson, platform) {
  return Object.values(JSON.parse(configJson).dependencies)
    .filter(library => library.platforms[platform])
    .map(library => library.name)
    .sort();
}

/** Both projects link through Expo, which must find all that React Native's own CLI finds. */
function checkLinking(platform) {
  const config = node(REACT_NATIVE, 'config');
  assert(JSON.parse(config).project[platform], 'No native project was found');
  const flags = ['--platform', platform, '--json'];
  assert.deepEqual(
    linkedLibraries(
      node(AUTOLINKING, 'react-native-config', ...flags),
      platform,
    ),
    linkedLibraries(config, platform),
  );
  // `verify` exits with 0 whatever it finds.
  const { duplicates } = JSON.parse(node(AUTOLINKING, 'verify', ...flags));
  assert.deepEqual(duplicates, []);
}

function checkCodegen(platform) {
  node(REACT_NATIVE, 'codegen', '--platform', platform, '--outputPath', output);
}

function bundle(platform, entry, isDev) {
  const folder = join(output, `${platform}-${isDev ? 'debug' : 'release'}`);
  const file = join(folder, 'bundle.js');
  mkdirSync(folder);
  node(
    BUNDLERS[platform],
    'bundle',
    `--platform=${platform}`,
    `--entry-file=${entry}`,
    `--dev=${isDev}`,
    '--minify=false',
    `--bundle-output=${file}`,
    `--sourcemap-output=${file}.map`,
    `--assets-dest=${folder}`,
  );
  return file;
}

function checkReleaseBundle(platform) {
  const file = bundle(platform, 'index.js', false);
  const { sources } = JSON.parse(readFileSync(`${file}.map`, 'utf8'));
  const paths = sources.map(source => relative(ROOT, resolve(ROOT, source)));
  assert(paths.includes('index.js'), 'The source map does not list index.js');
  const leaks = paths.filter(path => /^(dev|test)[\\/]/.test(path));
  assert(leaks.length === 0, `The release holds ${leaks.join(', ')}`);
  run(HERMESC, '-w', '-O', '-emit-binary', '-out', `${file}.hbc`, file);
}

function checkDevBundle(platform) {
  bundle(platform, 'dev/phone/index.ts', true);
}

const CHECKS = {
  linking: checkLinking,
  codegen: checkCodegen,
  'release bundle': checkReleaseBundle,
  'dev bundle': checkDevBundle,
};

for (const platform of Object.keys(BUNDLERS)) {
  for (const [name, check] of Object.entries(CHECKS)) {
    try {
      check(platform);
      console.log(`ok    ${platform} ${name}`);
    } catch (error) {
      console.error(`FAIL  ${platform} ${name}`);
      console.error(error.message, error.stdout ?? '');
      process.exitCode = 1;
    }
  }
}
rmSync(output, { recursive: true });
