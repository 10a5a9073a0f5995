import { name as appName } from '../../app.json';
import { version } from '../../package.json';
import { createPhone } from '../device/fakes/phone';
import {
  attributesOf,
  filesUnder,
  readPngHeader,
  readText,
  readXml,
} from './projectFiles';

const MAIN = 'android/app/src/main';
const RES = `${MAIN}/res`;

const manifest = readXml(`${MAIN}/AndroidManifest.xml`);
const [application] = attributesOf(manifest, 'application');
const gradle = readText('android/app/build.gradle');
const kotlin = name => readText(`${MAIN}/java/app/apronbook/${name}.kt`);

it('carries the identifier, version and component name', () => {
  expect(gradle).toContain('applicationId "app.apronbook"');
  expect(gradle).toContain(`versionName "${version}"`);
  expect(kotlin('MainActivity')).toContain(`String = "${appName}"`);
});

it('loads the dev entry from Metro and bundles index.js', () => {
  expect(kotlin('MainApplication')).toContain(
    'jsMainModulePath = "dev/phone/index"',
  );
  expect(gradle).toContain('entryFile = file("../../index.js")');
});

it('restores no fragments, and lets Back reach JavaScript', () => {
  expect(kotlin('MainActivity')).toContain('super.onCreate(null)');
  expect(application['android:enableOnBackInvokedCallback']).toBe('false');
});

it('locks phones to portrait and lets tablets rotate', () => {
  const [activity] = attributesOf(manifest, 'activity');
  expect(kotlin('MainActivity')).toMatch(
    /< TABLET_MIN_WIDTH_DP\) \{\s+requestedOrientation = \S+_PORTRAIT\n/,
  );
  expect(activity['android:screenOrientation']).toBeUndefined();
});

it('signs a release only with keys from Gradle properties', () => {
  expect(gradle.match(/signingConfigs\.\w+/g)).toEqual([
    'signingConfigs.release',
  ]);
  expect(gradle.match(/(?<=(store|key)Password )[^(]+/g)).toEqual([
    'project.property',
    'project.property',
  ]);
});

it('removes storage permissions everywhere and the network from a release', () => {
  const permissions = xml =>
    attributesOf(xml, 'uses-permission').map(
      entry => `${entry['tools:node'] ?? 'ask'} ${entry['android:name']}`,
    );
  expect(permissions(manifest)).toEqual([
    'ask android.permission.INTERNET',
    'remove android.permission.READ_EXTERNAL_STORAGE',
    'remove android.permission.WRITE_EXTERNAL_STORAGE',
  ]);
  expect(
    permissions(readXml('android/app/src/release/AndroidManifest.xml')),
  ).toEqual(['remove android.permission.INTERNET']);
});

it('defines every resource that it refers to', () => {
  const defined = filesUnder(RES).flatMap(file => {
    const [, type, name] = file.match(/res\/([a-z]+)[^/]*\/(\w+)\./) ?? [];
    if (type !== 'values') return `@${type}/${name}`;
    return ['bool', 'color', 'string', 'style'].flatMap(tag =>
      attributesOf(readXml(file), tag).map(entry => `@${tag}/${entry.name}`),
    );
  });
  const used = filesUnder(MAIN)
    .filter(file => file.endsWith('.xml'))
    // AppCompat's resources start with abc_.
    .flatMap(file => String(readXml(file)).match(/@\w+\/(?!abc_)\w+/g) ?? []);
  expect(used).toContain('@drawable/launch_mark');
  expect(used.filter(name => !defined.includes(name))).toEqual([]);
});

describe("the phone's own backup", () => {
  let copies;

  beforeAll(() => {
    const phone = createPhone('android');
    phone.launch();
    const path = require('../../src/device/paths').folderPath('copies');
    copies = {
      domain: 'file',
      path: path.replace(`${phone.disk.documents}/`, ''),
    };
  });

  it('is on, under rules for every version', () => {
    expect(application).toMatchObject({
      'android:allowBackup': 'true',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
      'android:fullBackupContent': '@xml/backup_rules',
    });
  });

  it('takes only the copies, encrypted or by transfer, from Android 12', () => {
    const rules = readXml(`${RES}/xml/data_extraction_rules.xml`);
    for (const route of ['cloud-backup', 'device-transfer']) {
      const section = rules.getElementsByTagName(route)[0];
      expect(attributesOf(section, 'include')).toEqual([copies]);
    }
    expect(attributesOf(rules, 'cloud-backup')).toEqual([
      { disableIfNoEncryptionCapabilities: 'true' },
    ]);
  });

  it('does the same on Android 9 to 11', () => {
    const rules = readXml(`${RES}/xml-v28/backup_rules.xml`);
    expect(attributesOf(rules, 'include')).toEqual([
      { ...copies, requireFlags: 'clientSideEncryption' },
      { ...copies, requireFlags: 'deviceToDeviceTransfer' },
    ]);
  });

  it('takes no records before Android 9', () => {
    const rules = readXml(`${RES}/xml/backup_rules.xml`);
    expect(attributesOf(rules, 'include')).toEqual([]);
    for (const domain of ['root', 'file', 'database']) {
      expect(attributesOf(rules, 'exclude')).toContainEqual({
        domain,
        path: '.',
      });
    }
  });
});

it.each([
  ['values', '#FCF9F3'],
  ['values-night', '#0F0F0F'],
])('launches on the page colour of %s', (folder, color) => {
  expect(readText(`${RES}/${folder}/colors.xml`)).toContain(`"page">${color}<`);
});

it('has an adaptive icon with a monochrome layer', () => {
  const icon = readXml(`${RES}/mipmap-anydpi-v26/ic_launcher.xml`);
  for (const layer of ['background', 'foreground', 'monochrome']) {
    expect(attributesOf(icon, layer)).toHaveLength(1);
  }
});

it.each(
  Object.entries({ mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 }),
)('has icons sized for %s', (density, scale) => {
  const icon = name => readPngHeader(`${RES}/mipmap-${density}/${name}.png`);
  expect(icon('ic_launcher').width).toBe(48 * scale);
  expect(icon('ic_launcher_foreground')).toMatchObject({
    width: 108 * scale,
    hasAlpha: true,
  });
});
