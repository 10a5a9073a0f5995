// Renders assets/icon.svg as every launcher icon and launch mark.
// Usage: node scripts/draw-icons.mjs <path to Chromium>
import { readFileSync } from 'node:fs';
import { chromium } from '@playwright/test';

const IOS = 'ios/Apronbook/Images.xcassets';
const ANDROID = 'android/app/src/main/res';
const DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

const SQUARE = '';
const ROUNDED = 'svg { border-radius: 22.5% }';
const LEGACY = `${ROUNDED} svg { scale: 0.92 }`;
// A launcher may mask all but the middle 66 of an adaptive icon's 108 points.
const FOREGROUND = '#ground { display: none } svg { scale: 0.64 }';

const images = [
  [`${IOS}/AppIcon.appiconset/icon.png`, 1024, SQUARE],
  [`${IOS}/LaunchMark.imageset/mark@2x.png`, 240, ROUNDED],
  [`${IOS}/LaunchMark.imageset/mark@3x.png`, 360, ROUNDED],
  ...Object.entries(DENSITIES).flatMap(([density, scale]) => {
    const mipmap = `${ANDROID}/mipmap-${density}`;
    return [
      [`${mipmap}/ic_launcher.png`, 48 * scale, LEGACY],
      [`${mipmap}/ic_launcher_foreground.png`, 108 * scale, FOREGROUND],
      [`${ANDROID}/drawable-${density}/launch_mark.png`, 120 * scale, ROUNDED],
    ];
  }),
];

const svg = readFileSync('assets/icon.svg', 'utf8');
const browser = await chromium.launch({ executablePath: process.argv[2] });
const page = await browser.newPage();
for (const [path, size, css] of images) {
  await page.setViewportSize({ width: size, height: size });
  await page.setContent(
    `<style>body { margin: 0 } svg { display: block } ${css}</style>${svg}`,
  );
  // The App Store refuses an icon with an alpha channel.
  await page.screenshot({ path, omitBackground: css !== SQUARE });
}
await browser.close();
