// Checks of the phone app that need no platform SDK: both bundles, prebuild, autolinking and codegen.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

const APP = resolve('apps/mobile');
const scratch = mkdtempSync(join(tmpdir(), 'river-length-phone-'));
const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' };
const run = (command: string, ...args: string[]): string =>
  execFileSync(command, args, { cwd: APP, env, encoding: 'utf8', maxBuffer: 2 ** 26 });
const filesUnder = (folder: string): string => readdirSync(folder, { recursive: true }).join('\n');

// Prebuild rewrites the manifest's scripts.
const manifest = readFileSync(join(APP, 'package.json'));
try {
  run('npx', 'expo', 'export', '-p', 'ios', '-p', 'android', '--output-dir', 'dist/phone');
  for (const platform of ['ios', 'android'])
    assert.match(filesUnder(join(APP, 'dist/phone')), new RegExp(`${platform}/.*\\.hbc`));
  console.log('Both bundles compile to Hermes bytecode');

  run('npx', 'expo', 'prebuild', '--no-install');
  assert.match(
    readFileSync(join(APP, 'android/app/src/main/AndroidManifest.xml'), 'utf8'),
    /android\.permission\.INTERNET/,
  );
  assert.match(readFileSync(join(APP, 'ios/RiverLength/Info.plist'), 'utf8'), /riverlength/);
  assert.match(readFileSync(join(APP, 'ios/Podfile'), 'utf8'), /RNMapboxMaps/);
  console.log('Prebuild applies the config plugins');

  run('npx', 'expo-modules-autolinking', 'verify');
  for (const platform of ['ios', 'android']) {
    const linked = run(
      'npx',
      'expo-modules-autolinking',
      'react-native-config',
      '--platform',
      platform,
      '--json',
    );
    for (const name of ['@rnmapbox/maps', '@nozbe/watermelondb'])
      assert.ok(linked.includes(`"${name}"`), `${name} is not linked on ${platform}`);
  }
  console.log('Native modules resolve');

  run(
    'node',
    resolve('node_modules/react-native/scripts/generate-codegen-artifacts.js'),
    '-p',
    '.',
    '-t',
    'all',
    '-o',
    scratch,
  );
  assert.match(filesUnder(scratch), /rnmapbox/i);
  console.log('Codegen accepts them');
} finally {
  writeFileSync(join(APP, 'package.json'), manifest);
  for (const folder of [scratch, join(APP, 'ios'), join(APP, 'android'), join(APP, 'dist/phone')])
    rmSync(folder, { recursive: true, force: true });
}
