// Draws every icon of both phone apps from the one mark below.
import { mkdirSync } from 'node:fs';
import { dirname } from 'node:path';
import sharp from 'sharp';

const GREEN = '#1B5E3A';
const ANDROID = 'android/app/src/main/res';
const IOS = 'ios/DispensaryDelivery/Images.xcassets';
const DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

// A leaf cut from an arched door, inside the safe zone of Android's 108-unit grid.
const MARK = `
  <mask id="leaf">
    <rect width="108" height="108" fill="#fff"/>
    <path d="M54 39.5C64.5 47 67.5 60.5 54 68.5C40.5 60.5 43.5 47 54 39.5Z"/>
    <path d="M54 66V78" stroke="#000" stroke-width="2"/>
    <path d="M54 48V65M54 56l3.6-3.4M54 56l-3.6-3.4M54 62l5-4.6M54 62l-5-4.6"
      fill="none" stroke="#fff" stroke-width="1.5" stroke-linecap="round"/>
  </mask>
  <path d="M37 48a17 17 0 0 1 34 0v26a3 3 0 0 1-3 3H40a3 3 0 0 1-3-3Z"
    fill="#fff" mask="url(#leaf)"/>`;

const tile = radius =>
  `<rect x="18" y="18" width="72" height="72" rx="${radius}" fill="${GREEN}"/>`;

/** The middle `span` units of the grid, `pixels` wide. */
const draw = (pixels, span, backdrop = '') => {
  const edge = (108 - span) / 2;
  return sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}"
        viewBox="${edge} ${edge} ${span} ${span}">${backdrop}${MARK}</svg>`,
    ),
  );
};

const icons = {
  // The App Store refuses an icon that has an alpha channel.
  [`${IOS}/AppIcon.appiconset/icon.png`]: draw(1024, 72, tile(0)).removeAlpha(),
  [`${IOS}/LaunchMark.imageset/mark@2x.png`]: draw(432, 108),
  [`${IOS}/LaunchMark.imageset/mark@3x.png`]: draw(648, 108),
};
for (const [density, scale] of Object.entries(DENSITIES)) {
  const launcher = `${ANDROID}/mipmap-${density}/ic_launcher`;
  const notification = `${ANDROID}/drawable-${density}/ic_notification`;
  icons[`${launcher}.png`] = draw(48 * scale, 78, tile(14));
  icons[`${launcher}_round.png`] = draw(48 * scale, 78, tile(36));
  icons[`${launcher}_foreground.png`] = draw(108 * scale, 108);
  icons[`${notification}.png`] = draw(24 * scale, 52);
}

for (const [path, image] of Object.entries(icons)) {
  mkdirSync(dirname(path), { recursive: true });
  await image.toFile(path);
}
