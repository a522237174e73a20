// Generates the iOS and Android projects in a temporary copy, and checks what they ask of the phone.
import assert from 'node:assert/strict';
import { cpSync, existsSync, mkdtempSync, readFileSync, readdirSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { LANGUAGES } from '#core/schema/choices.js';
import { EXPO_ENV, ROOT, run, say } from './lib/run.js';

const SOURCES = ['app.json', 'package.json', 'package-lock.json', 'index.js', 'assets', 'plugins'];
const IOS_PERMISSIONS = ['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription'];
const ANDROID_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'CAMERA',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'WRITE_EXTERNAL_STORAGE',
].map((name) => `android.permission.${name}`);
const PLAY_BILLING = 'com.android.vending.BILLING';

const read = (...path) => readFileSync(join(...path), 'utf8');
const iosAppIn = (project) => join(project, 'ios', 'HistamineJournal');
const captured = (text, pattern) => [...text.matchAll(pattern)].map((match) => match[1]);

function checkIos(project) {
  const app = iosAppIn(project);
  assert.deepEqual(captured(read(app, 'Info.plist'), /<key>(\w+UsageDescription)</g).sort(), IOS_PERMISSIONS);
  assert.doesNotMatch(read(app, 'Info.plist'), /UIBackgroundModes|UIFileSharingEnabled/);
  assert.doesNotMatch(read(app, 'HistamineJournal.entitlements'), /<key>/, 'iOS needs no entitlement');

  for (const permission of IOS_PERMISSIONS) {
    const texts = LANGUAGES.flatMap((language) =>
      captured(
        read(app, 'Supporting', `${language}.lproj`, 'InfoPlist.strings'),
        RegExp(`${permission} = "(.+)";`, 'g'),
      ),
    );
    assert.equal(new Set(texts).size, LANGUAGES.length, `${permission} needs its own text in each language`);
  }

  const sqlite = read(ROOT, 'node_modules/expo-sqlite/ios/SQLiteModule.swift');
  assert.match(sqlite, /documentDirectory\?\.appendingPathComponent\("SQLite"\)/, 'expo-sqlite has moved its files');
  assert.match(read(app, 'AppDelegate.swift'), /"SQLite"[^]*isExcludedFromBackup = true[^]*setResourceValues/);
}

// iOS 27 stops an app at launch if it was built with Xcode 27 and has no scene delegate.
function checkSceneLifeCycle(project) {
  const app = iosAppIn(project);
  const [delegate] = captured(read(app, 'Info.plist'), /UISceneDelegateClassName<\/key>\s*<string>(\w+)</g);
  assert.ok(delegate, 'Info.plist names no scene delegate');
  assert.ok(read(ROOT, 'node_modules/expo/ios/AppDelegates/ExpoAppSceneDelegate.swift').includes(`@objc(${delegate})`));
  assert.match(read(app, 'AppDelegate.swift'), /class AppDelegate: .*ExpoReactNativeFactoryProvider/);
  assert.doesNotMatch(read(app, 'AppDelegate.swift'), /startReactNative/, 'The scene delegate starts the app');
}

// expo-iap's plugin only warns when it fails, so prebuild would succeed without it.
function checkStoreBilling(project) {
  assert.ok(read(project, 'android/app/src/main/AndroidManifest.xml').includes(PLAY_BILLING));
  assert.match(read(project, 'ios/Podfile'), /^source /m);
}

// Gradle merges the manifests of the native modules into the app's.
function moduleManifests() {
  const modules = join(ROOT, 'node_modules');
  const scoped = (name) => readdirSync(join(modules, name)).map((inner) => join(name, inner));
  return readdirSync(modules)
    .flatMap((name) => (name.startsWith('@') ? scoped(name) : name))
    .map((name) => join(modules, name, 'android/src/main/AndroidManifest.xml'))
    .filter(existsSync)
    .map((path) => read(path));
}

function checkAndroid(project) {
  const manifest = read(project, 'android/app/src/main/AndroidManifest.xml');
  const asked = captured([manifest, ...moduleManifests()].join(), /<uses-permission\s+android:name="([^"]+)"/g);
  const removed = captured(manifest, /<uses-permission android:name="([^"]+)"[^>]*tools:node="remove"/g);
  const kept = [...new Set(asked)].filter((name) => !removed.includes(name));
  assert.deepEqual(kept.sort(), [...ANDROID_PERMISSIONS, PLAY_BILLING]);
  assert.match(manifest, /WRITE_EXTERNAL_STORAGE" android:maxSdkVersion="28"/);

  assert.match(manifest, /android:allowBackup="false"/);
  // From Android 12 on, only these rules keep files out of a transfer to another phone.
  const [rules] = captured(manifest, /android:dataExtractionRules="@xml\/(\w+)"/g);
  const rulesText = read(ROOT, 'node_modules/expo-secure-store/android/src/main/res/xml', `${rules}.xml`);
  assert.deepEqual(captured(rulesText, /<include domain="(\w+)"/g), ['sharedpref', 'sharedpref']);
}

// Nothing here can compile the receiver, so the call that it makes is compared with the library's source.
function checkTimeZoneReceiver(project) {
  const main = join(project, 'android/app/src/main');
  const { android } = JSON.parse(read(project, 'app.json')).expo;
  assert.match(read(main, 'AndroidManifest.xml'), /"\.TimeZoneReceiver"[^]*action\.TIMEZONE_CHANGED/);
  const application = read(main, 'java', ...android.package.split('.'), 'MainApplication.kt');
  const [, delegate, method] = application.match(/class TimeZoneReceiver[^]*?([\w.]+)\(context\)\.(\w+)\(\)/);
  const source = read(
    ROOT,
    'node_modules/expo-notifications/android/src/main/java',
    `${delegate.replaceAll('.', '/')}.kt`,
  );
  assert.match(source, RegExp(`^class \\w+\\([\\w ]*context: Context\\)[^]*override fun ${method}\\(\\)`, 'm'));
}

const project = mkdtempSync(join(tmpdir(), 'journal-prebuild-'));
try {
  for (const source of SOURCES) cpSync(join(ROOT, source), join(project, source), { recursive: true });
  symlinkSync(join(ROOT, 'node_modules'), join(project, 'node_modules'), 'junction');
  await run('npx', ['expo', 'prebuild', '--no-install'], { cwd: project, env: { ...EXPO_ENV, CI: '1' } });
  checkIos(project);
  checkSceneLifeCycle(project);
  checkAndroid(project);
  checkStoreBilling(project);
  checkTimeZoneReceiver(project);
  say('The phone projects have the settings that the app needs, ask for nothing more, and keep it out of backups.');
} finally {
  rmSync(project, { recursive: true, force: true });
}
