import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

function runExpo(args, { cwd = process.cwd(), mapKey = '' }) {
  const env = {
    ...process.env,
    CI: '1',
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    GOOGLE_MAPS_ANDROID_API_KEY: mapKey,
  };
  return execFileSync(process.execPath, [path.resolve('node_modules/expo/bin/cli'), ...args], {
    cwd,
    env,
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

describe('the introspected config', () => {
  let manifest;
  let infoPlist;

  beforeAll(() => {
    const config = JSON.parse(
      runExpo(['config', '--type', 'introspect', '--json'], { mapKey: 'test-key' }),
    );
    manifest = config._internal.modResults.android.manifest.manifest;
    infoPlist = config._internal.modResults.ios.infoPlist;
  });

  it('requests only network, vibration and foreground location on Android', () => {
    const grantedNames = manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''));

    expect(grantedNames.sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACCESS_NETWORK_STATE',
      'INTERNET',
      'VIBRATE',
    ]);
  });

  it('declares only foreground location on iOS', () => {
    const locationKeys = Object.keys(infoPlist).filter((key) => key.startsWith('NSLocation'));

    expect(locationKeys).toEqual(['NSLocationWhenInUseUsageDescription']);
  });

  it('turns Android backups off', () => {
    expect(manifest.application[0].$['android:allowBackup']).toBe('false');
  });

  it('passes the map key to Android', () => {
    expect(manifest.application[0]['meta-data']).toContainEqual({
      $: { 'android:name': 'com.google.android.geo.API_KEY', 'android:value': 'test-key' },
    });
  });
});

describe('the native projects generated without a map key', () => {
  const projectDirectory = mkdtempSync(path.join(tmpdir(), 'arpent-prebuild-'));

  function readGeneratedFile(filePath) {
    return readFileSync(path.join(projectDirectory, filePath), 'utf8');
  }

  beforeAll(() => {
    for (const name of ['app.config.ts', 'package.json', 'assets', 'plugins']) {
      cpSync(name, path.join(projectDirectory, name), { recursive: true });
    }
    symlinkSync(
      path.resolve('node_modules'),
      path.join(projectDirectory, 'node_modules'),
      'junction',
    );
    runExpo(['prebuild', '--no-install'], { cwd: projectDirectory });
  });

  afterAll(() => rmSync(projectDirectory, { recursive: true }));

  it('fail an Android release build with the cause', () => {
    expect(readGeneratedFile('android/app/build.gradle')).toMatch(
      /preReleaseBuild[^]*GOOGLE_MAPS_ANDROID_API_KEY is not set/,
    );
  });

  it('exclude the documents from iOS backups', () => {
    expect(readGeneratedFile('ios/Arpent/AppDelegate.swift')).toContain(
      'isExcludedFromBackup = true',
    );
  });

  it.each([
    ['fr', 'centrer la carte'],
    ['en', 'centre the map'],
  ])('explain the location permission in %s', (language, expectedText) => {
    expect(
      readGeneratedFile(`ios/Arpent/Supporting/${language}.lproj/InfoPlist.strings`),
    ).toContain(expectedText);
  });
});
