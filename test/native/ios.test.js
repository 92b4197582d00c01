import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { expect } from 'expect';
import plist from 'plist';
import sharp from 'sharp';
import { read, root } from './project.js';

const APP = 'ios/DispensaryDelivery';
const app = JSON.parse(read('app.json'));
const info = plist.parse(read(`${APP}/Info.plist`));
const xcodeProject = read(`${APP}.xcodeproj/project.pbxproj`);

const fontsIn = folder =>
  readdirSync(join(root, folder)).filter(file => file.endsWith('.ttf'));

test('every protected API that a library links has its usage text', () => {
  for (const api of [
    'Camera',
    'LocationWhenInUse',
    'LocationAlwaysAndWhenInUse',
    'PhotoLibrary',
  ]) {
    expect(info[`NS${api}UsageDescription`]).toContain(app.displayName);
  }
  expect(read('ios/Podfile')).toContain("setup_permissions(['Camera'])");
});

test('the key that makes geolocation ask for background access is absent', () => {
  expect(info).not.toHaveProperty('NSLocationAlwaysUsageDescription');
});

test('there is no cleartext to the internet and no backup of app data', () => {
  expect(info.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  expect(read(`${APP}/AppDelegate.swift`)).toContain(
    'isExcludedFromBackup = true',
  );
});

test('the app is upright', () => {
  expect(info.UISupportedInterfaceOrientations).toEqual([
    'UIInterfaceOrientationPortrait',
  ]);
});

test('the names and version match app.json and package.json', () => {
  expect(info.CFBundleDisplayName).toBe(app.displayName);
  expect(read(`${APP}/AppDelegate.swift`)).toContain(`Name: "${app.name}"`);
  const { version } = JSON.parse(read('package.json'));
  expect(xcodeProject).toContain(`MARKETING_VERSION = ${version};`);
});

test('every font is registered, and ours are copied into the app', () => {
  const ours = fontsIn('src/assets/fonts');
  const icons = fontsIn(
    'node_modules/@react-native-vector-icons/material-design-icons/fonts',
  );
  expect([...info.UIAppFonts].sort()).toEqual([...ours, ...icons].sort());
  for (const font of ours) {
    expect(xcodeProject).toContain(`path = "../src/assets/fonts/${font}"`);
    expect(xcodeProject).toContain(`${font} in Resources */,`);
  }
});

test('the privacy manifest ships, lists what is collected and tracks nobody', () => {
  const privacy = plist.parse(read(`${APP}/PrivacyInfo.xcprivacy`));
  expect(xcodeProject).toContain('PrivacyInfo.xcprivacy in Resources */,');
  expect(privacy.NSPrivacyTracking).toBe(false);
  expect(privacy.NSPrivacyCollectedDataTypes).toContainEqual(
    expect.objectContaining({
      NSPrivacyCollectedDataType: 'NSPrivacyCollectedDataTypePhotosorVideos',
    }),
  );
});

test('the app icon is 1024 pixels with no alpha channel', async () => {
  const folder = `${APP}/Images.xcassets/AppIcon.appiconset`;
  const [{ filename }] = JSON.parse(read(`${folder}/Contents.json`)).images;
  expect(await sharp(join(root, folder, filename)).metadata()).toMatchObject({
    width: 1024,
    height: 1024,
    hasAlpha: false,
  });
});
