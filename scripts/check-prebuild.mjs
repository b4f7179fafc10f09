// Generates the native projects in a temporary copy and checks them. Requires the variables of
// .env.example.
import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { after, before, describe, it } from 'node:test';
import expoPlist from '@expo/plist';
import configPlugins from 'expo/config-plugins.js';

const USAGE_DESCRIPTION_KEYS = [
  'NSAlarmKitUsageDescription',
  'NSCameraUsageDescription',
  'NSFaceIDUsageDescription',
  'NSHealthShareUsageDescription',
  'NSMicrophoneUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

/** Gradle later merges in those of libraries and local modules. */
const ANDROID_PERMISSIONS = [
  'INTERNET',
  'MODIFY_AUDIO_SETTINGS',
  'READ_EXTERNAL_STORAGE',
  'RECORD_AUDIO',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
  'VIBRATE',
  'WRITE_EXTERNAL_STORAGE',
  'health.READ_ACTIVE_CALORIES_BURNED',
  'health.READ_HEALTH_DATA_IN_BACKGROUND',
  'health.READ_HEART_RATE',
  'health.READ_HEART_RATE_VARIABILITY',
  'health.READ_RESTING_HEART_RATE',
  'health.READ_SLEEP',
  'health.READ_STEPS',
  'health.READ_WEIGHT',
].map((name) => `android.permission.${name}`);

const SHARED_ENTITLEMENTS = {
  'com.apple.developer.healthkit': true,
  'com.apple.developer.usernotifications.time-sensitive': true,
};

const projectDirectory = path.join(import.meta.dirname, '..');
const buildDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'morrow-prebuild-'));

function runCommand(command, cwd = buildDirectory) {
  return execSync(command, { cwd, encoding: 'utf8' });
}

function copyProject() {
  const fileList = runCommand('git ls-files -z -co --exclude-standard', projectDirectory);
  for (const filePath of fileList.split('\0').filter(Boolean)) {
    const sourcePath = path.join(projectDirectory, filePath);
    if (!fs.existsSync(sourcePath)) continue;
    fs.cpSync(sourcePath, path.join(buildDirectory, filePath), { recursive: true });
  }
  fs.symlinkSync(
    path.join(projectDirectory, 'node_modules'),
    path.join(buildDirectory, 'node_modules'),
  );
}

function readText(filePath) {
  return fs.readFileSync(path.join(buildDirectory, filePath), 'utf8');
}

function readPlist(filePath) {
  return { ...expoPlist.default.parse(readText(filePath)) };
}

async function readAndroidManifest() {
  const { Manifest, Paths } = configPlugins.AndroidConfig;
  const filePath = await Paths.getAndroidManifestAsync(buildDirectory);
  return (await Manifest.readAndroidManifestAsync(filePath)).manifest;
}

/** A plugin's default text starts with "Allow $(PRODUCT_NAME)" and gives no reason. */
function assertUsageDescriptions(infoPlist, requiredKeys) {
  const presentKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));
  for (const key of [...requiredKeys, ...presentKeys]) {
    assert.match(infoPlist[key] ?? '', /^Morrow /, `${key} is missing or has a default text`);
  }
}

function assertModulesLinked(platform) {
  const output = runCommand(`npx expo-modules-autolinking resolve --platform ${platform} --json`);
  const linkedNames = JSON.parse(output).modules.map(({ packageName }) => packageName);
  const unlinkedNames = fs.readdirSync(path.join(buildDirectory, 'modules')).filter((name) => {
    const { platforms } = JSON.parse(readText(`modules/${name}/expo-module.config.json`));
    return platforms.includes(platform) && !linkedNames.includes(name);
  });
  assert.deepEqual(unlinkedNames, []);
}

before(() => {
  copyProject();
  runCommand('npx expo prebuild --no-install');
});

after(() => fs.rmSync(buildDirectory, { recursive: true }));

describe('iOS app', () => {
  it('explains every permission', () => {
    assertUsageDescriptions(readPlist('ios/Morrow/Info.plist'), USAGE_DESCRIPTION_KEYS);
  });

  it('has only the expected entitlements', () => {
    assert.deepEqual(readPlist('ios/Morrow/Morrow.entitlements'), {
      ...SHARED_ENTITLEMENTS,
      'aps-environment': 'development',
    });
  });

  it('has only the background modes of the health sync', () => {
    assert.deepEqual(readPlist('ios/Morrow/Info.plist').UIBackgroundModes, ['fetch', 'processing']);
  });

  it('excludes AsyncStorage from backups', () => {
    assert.notEqual(readPlist('ios/Morrow/Info.plist').RCTAsyncStorageExcludeFromBackup, false);
  });

  it('links every local module, including backup-exclusion', () => assertModulesLinked('apple'));
});

describe('watchOS app', () => {
  it('is embedded in the iOS app', () => {
    const xcodeProject = readText('ios/Morrow.xcodeproj/project.pbxproj');
    assert.ok(xcodeProject.includes('MorrowWatch.app in Embed Watch Content'));
  });

  it('names APP_ID as its companion', () => {
    const xcodeProject = readText('ios/Morrow.xcodeproj/project.pbxproj');
    const [, companionId] = xcodeProject.match(/WKCompanionAppBundleIdentifier = "?([^";]+)/);
    assert.equal(companionId, process.env.APP_ID);
  });

  it('explains every permission', () => {
    assertUsageDescriptions(readPlist('targets/watch/Info.plist'), [
      'NSHealthShareUsageDescription',
      'NSMotionUsageDescription',
    ]);
  });

  it('has only the expected entitlements', () => {
    const entitlements = readPlist('ios/.targets/MorrowWatch/generated.entitlements');
    assert.deepEqual(entitlements, SHARED_ENTITLEMENTS);
  });

  it('has the alarm background mode', () => {
    assert.deepEqual(readPlist('targets/watch/Info.plist').WKBackgroundModes, ['alarm']);
  });
});

describe('Android app', () => {
  it('requests only the expected permissions', async () => {
    const permissions = (await readAndroidManifest())['uses-permission']
      .filter((element) => element.$['tools:node'] !== 'remove')
      .map((element) => element.$['android:name']);
    assert.deepEqual(permissions.sort(), ANDROID_PERMISSIONS);
  });

  it('disables backups', async () => {
    const [application] = (await readAndroidManifest()).application;
    assert.equal(application.$['android:allowBackup'], 'false');
  });

  it('links every local module', () => assertModulesLinked('android'));
});
