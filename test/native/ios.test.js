/** @jest-environment node */
import { existsSync } from 'node:fs';
import plist from 'plist';
import xcode from 'xcode';
import { name as appName } from '../../app.json';
import { version } from '../../package.json';
import {
  attributesOf,
  pathOf,
  readPngHeader,
  readText,
  readXml,
} from './projectFiles';

const APP = 'ios/Apronbook';
const ASSETS = `${APP}/Images.xcassets`;

const info = plist.parse(readText(`${APP}/Info.plist`));
const appDelegate = readText(`${APP}/AppDelegate.swift`);
const project = xcode
  .project(pathOf(`${APP}.xcodeproj/project.pbxproj`))
  .parseSync();
const asset = name => JSON.parse(readText(`${ASSETS}/${name}/Contents.json`));

it.each([
  ['Debug', 'dev/phone/index.ts'],
  ['Release', 'index.js'],
])('builds %s from %s, with the identifier and version', (build, entry) => {
  const setting = name =>
    String(project.getBuildProperty(name, build, 'Apronbook')).replaceAll(
      '"',
      '',
    );
  expect(setting('ENTRY_FILE')).toBe(entry);
  expect(setting('PRODUCT_BUNDLE_IDENTIFIER')).toBe('app.apronbook');
  expect(setting('MARKETING_VERSION')).toBe(version);
  expect(setting('IPHONEOS_DEPLOYMENT_TARGET')).toBe('16.4');
});

it('asks Metro for the dev entry in debug builds only', () => {
  expect(appDelegate).toMatch(
    /#if DEBUG\n.*"dev\/phone\/index"\)\n#else\n.*"jsbundle"/,
  );
  const conditions = build =>
    project.getBuildProperty('SWIFT_ACTIVE_COMPILATION_CONDITIONS', build) ??
    '';
  expect(conditions('Debug')).toContain('DEBUG');
  expect(conditions('Release')).not.toContain('DEBUG');
});

it("leaves the window to Expo's scene delegate", () => {
  const [scene] =
    info.UIApplicationSceneManifest.UISceneConfigurations
      .UIWindowSceneSessionRoleApplication;
  expect(
    readText('node_modules/expo/ios/AppDelegates/ExpoAppSceneDelegate.swift'),
  ).toContain(`@objc(${scene.UISceneDelegateClassName})`);
  expect(appDelegate).toContain(
    'ExpoAppDelegate, ExpoReactNativeFactoryProvider',
  );
  expect(appDelegate).toContain(`reactNativeFactoryModuleName = "${appName}"`);
  expect(appDelegate).not.toMatch(/UIWindow\(|startReactNative/);
});

it('links the Expo modules', () => {
  expect(readText('ios/Podfile')).toMatch(
    /platform :ios, '16.4'.*use_expo_modules!/s,
  );
});

it('ships the launch screen, the images and the privacy manifest', () => {
  const { files } = project.pbxResourcesBuildPhaseObj(
    project.getFirstTarget().uuid,
  );
  const paths = files.map(({ value }) => {
    const { fileRef } = project.pbxBuildFileSection()[value];
    return `ios/${project.pbxFileReferenceSection()[fileRef].path}`;
  });
  expect(paths.sort()).toEqual([
    ASSETS,
    `${APP}/LaunchScreen.storyboard`,
    `${APP}/PrivacyInfo.xcprivacy`,
  ]);
});

it('names only the app target in its scheme', () => {
  const scheme = readXml(
    `${APP}.xcodeproj/xcshareddata/xcschemes/Apronbook.xcscheme`,
  );
  const targets = attributesOf(scheme, 'BuildableReference').map(
    reference => reference.BlueprintIdentifier,
  );
  expect([...new Set(targets)]).toEqual([project.getFirstTarget().uuid]);
});

it("lists the icon library's font", () => {
  const fonts =
    'node_modules/@react-native-vector-icons/material-design-icons/fonts';
  expect(info.UIAppFonts).toHaveLength(1);
  expect(existsSync(pathOf(`${fonts}/${info.UIAppFonts[0]}`))).toBe(true);
});

it('explains the Photos link and asks for nothing else', () => {
  const purposes = Object.entries(info).filter(([key]) =>
    key.endsWith('UsageDescription'),
  );
  expect(purposes).toEqual([
    ['NSPhotoLibraryUsageDescription', expect.stringContaining('Apronbook')],
  ]);
});

it('declares its API reasons, no tracking and no collected data', () => {
  const privacy = plist.parse(readText(`${APP}/PrivacyInfo.xcprivacy`));
  const reasons = privacy.NSPrivacyAccessedAPITypes.map(entry => [
    entry.NSPrivacyAccessedAPIType.replace('NSPrivacyAccessedAPICategory', ''),
    entry.NSPrivacyAccessedAPITypeReasons.sort(),
  ]);
  expect(Object.fromEntries(reasons)).toEqual({
    DiskSpace: ['85F4.1', 'E174.1'],
    FileTimestamp: ['0A2A.1', '3B52.1', 'C617.1'],
    SystemBootTime: ['35F9.1'],
    UserDefaults: ['CA92.1'],
  });
  expect(privacy).toMatchObject({
    NSPrivacyTracking: false,
    NSPrivacyCollectedDataTypes: [],
  });
});

it('has a full-size icon without the alpha channel that the App Store refuses', () => {
  const [{ filename }] = asset('AppIcon.appiconset').images;
  expect(readPngHeader(`${ASSETS}/AppIcon.appiconset/${filename}`)).toEqual({
    width: 1024,
    height: 1024,
    hasAlpha: false,
  });
});

it('launches on the mark over the light or dark page colour', () => {
  const storyboard = readXml(
    `${APP}/${info.UILaunchStoryboardName}.storyboard`,
  );
  const ground = attributesOf(storyboard, 'color').find(
    ({ key }) => key === 'backgroundColor',
  );
  const colors = asset(`${ground.name}.colorset`).colors.map(
    ({ appearances, color }) => {
      const { red, green, blue } = color.components;
      return [
        appearances?.[0].value ?? 'light',
        (red + green + blue).replaceAll('0x', ''),
      ];
    },
  );
  expect(Object.fromEntries(colors)).toEqual({
    light: 'FCF9F3',
    dark: '0F0F0F',
  });

  const mark = `${attributesOf(storyboard, 'imageView')[0].image}.imageset`;
  const widths = asset(mark).images.map(
    ({ filename }) => readPngHeader(`${ASSETS}/${mark}/${filename}`).width,
  );
  expect(widths).toEqual([240, 360]);
});
