import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { createRequire } from 'node:module';
import { APP, expo, ROOT } from './expo';

const plist = createRequire(import.meta.url)('@expo/plist').default;
const folder = mkdtempSync(join(tmpdir(), 'prebuild-'));
const read = (path: string) => readFileSync(join(folder, path), 'utf8');

beforeAll(async () => {
  const generated = ['node_modules', 'dist', '.expo'];
  const filter = (path: string) =>
    !generated.includes(basename(path)) && ![`${APP}ios`, `${APP}android`].includes(path);
  cpSync(APP, folder, { recursive: true, filter });
  symlinkSync(`${ROOT}node_modules`, join(folder, 'node_modules'));
  await expo(folder, 'prebuild', '--no-install');
});
afterAll(() => rmSync(folder, { recursive: true }));

describe('the iOS project', () => {
  it('has the app and its widget, with the intent compiled into both', () => {
    const project = read('ios/SmartLock.xcodeproj/project.pbxproj');
    expect(project).toContain('PRODUCT_BUNDLE_IDENTIFIER = org.smartlock.app;');
    expect(project).toContain('PRODUCT_BUNDLE_IDENTIFIER = org.smartlock.app.widget;');
    expect(project).toContain('com.apple.product-type.app-extension');
    expect(project).toMatch(
      /membershipExceptions = \(\s*_shared\/OperateLockIntent.swift,\s*_shared\/SharedStore/,
    );
  });

  it('gives both the same app group, and the app push and Sign in with Apple', () => {
    const group = { 'com.apple.security.application-groups': ['group.org.smartlock.app'] };
    expect(plist.parse(read('ios/.targets/LocksWidget/generated.entitlements'))).toMatchObject(group);
    expect(plist.parse(read('ios/SmartLock/SmartLock.entitlements'))).toMatchObject({
      ...group,
      'aps-environment': expect.any(String),
      'com.apple.developer.applesignin': ['Default'],
    });
  });

  it('may use Bluetooth, location and refresh in the background, and says why', () => {
    const info = plist.parse(read('ios/SmartLock/Info.plist'));
    expect(info.UIBackgroundModes).toEqual(
      expect.arrayContaining(['bluetooth-central', 'location', 'processing']),
    );
    expect(info.BGTaskSchedulerPermittedIdentifiers).toHaveLength(1);
    expect(info.NSBluetoothAlwaysUsageDescription).toContain('find your locks');
    expect(info.NSLocationWhenInUseUsageDescription).toContain('where your door is');
    expect(info.NSLocationAlwaysAndWhenInUseUsageDescription).toContain('Sense');
    expect(info.NSMicrophoneUsageDescription).toBeUndefined();
    expect(info.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('smartlock');
  });
});

describe('the Android project', () => {
  const manifest = () => read('android/app/src/main/AndroidManifest.xml');

  it.each([
    'BLUETOOTH_CONNECT',
    'ACCESS_FINE_LOCATION',
    'ACCESS_BACKGROUND_LOCATION',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_LOCATION',
  ])('asks for %s on every version', (name) => {
    expect(manifest()).toContain(`<uses-permission android:name="android.permission.${name}"/>`);
    expect(manifest()).not.toMatch(new RegExp(`${name}"[^>]*maxSdkVersion`));
  });

  it('scans without location, opens links, and keeps out of backups', () => {
    expect(manifest()).toContain('BLUETOOTH_SCAN" android:usesPermissionFlags="neverForLocation"');
    expect(manifest()).toContain('android:scheme="smartlock"');
    expect(manifest()).toContain('android:allowBackup="false"');
  });

  it('has our widget receiver, closed to other apps', () => {
    const receiver = 'android/app/src/main/java/org/smartlock/app/widget/LocksWidget';
    expect(manifest()).toContain('<receiver android:name=".widget.LocksWidget" android:exported="false"');
    expect(read(`${receiver}.kt`)).toMatch(/^package org\.smartlock\.app\.widget\n[^]*tappedAt/);
    expect(existsSync(join(folder, `${receiver}.java`))).toBe(false);
  });
});
