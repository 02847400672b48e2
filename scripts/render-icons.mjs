/** Renders every launcher, launch screen and notification image from assets/icon/. Requires `rsvg-convert`. */
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

const BACKGROUND_COLOR = '#4F46E5';
const MEDAL_HEIGHT_RATIO = 1.3;
const LAUNCH_MEDAL_WIDTH = 96;
const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/Padak/Images.xcassets';
const SCALE_BY_ANDROID_DENSITY = {
  mdpi: 1,
  hdpi: 1.5,
  xhdpi: 2,
  xxhdpi: 3,
  xxxhdpi: 4,
};

/** Lengths are in density-independent points. An image with a `cornerRadius` has a background. */
const ANDROID_IMAGES = {
  'mipmap/ic_launcher': { size: 48, medalWidth: 28, cornerRadius: 10 },
  // An adaptive icon's mask may remove everything outside the central 66-point circle.
  'mipmap/ic_launcher_foreground': { size: 108, medalWidth: 42 },
  'mipmap/ic_launcher_monochrome': {
    size: 108,
    medalWidth: 40,
    source: 'medal-monochrome',
  },
  'drawable/ic_notification': {
    size: 24,
    medalWidth: 17,
    source: 'medal-monochrome',
  },
  // The splash screen of Android 12 and later scales its icon to 288 points.
  'drawable/launch_medal': { size: 288, medalWidth: LAUNCH_MEDAL_WIDTH },
};
const IOS_APP_ICON = { size: 1024, medalWidth: 580, cornerRadius: 0 };
const IOS_LAUNCH_MEDAL = { size: 128, medalWidth: LAUNCH_MEDAL_WIDTH };

const projectRoot = fileURLToPath(new URL('..', import.meta.url));

function composeSvg({ size, medalWidth, cornerRadius, source = 'medal' }) {
  const medalHeight = medalWidth * MEDAL_HEIGHT_RATIO;
  const medal = readFileSync(
    path.join(projectRoot, 'assets/icon', `${source}.svg`),
    'utf8',
  );
  const background =
    cornerRadius === undefined
      ? ''
      : `<rect width="${size}" height="${size}" rx="${cornerRadius}" fill="${BACKGROUND_COLOR}"/>`;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}">
    ${background}
    <svg x="${(size - medalWidth) / 2}" y="${(size - medalHeight) / 2}" width="${medalWidth}" height="${medalHeight}">${medal}</svg>
  </svg>`;
}

function renderPng(relativePath, image, scale) {
  const outputPath = path.join(projectRoot, relativePath);
  mkdirSync(path.dirname(outputPath), { recursive: true });
  execFileSync('rsvg-convert', [`--zoom=${scale}`, `--output=${outputPath}`], {
    input: composeSvg(image),
  });
}

for (const [resource, image] of Object.entries(ANDROID_IMAGES)) {
  const [type, name] = resource.split('/');
  for (const [density, scale] of Object.entries(SCALE_BY_ANDROID_DENSITY)) {
    renderPng(
      `${ANDROID_RESOURCES}/${type}-${density}/${name}.png`,
      image,
      scale,
    );
  }
}
renderPng(`${IOS_ASSETS}/AppIcon.appiconset/AppIcon.png`, IOS_APP_ICON, 1);
for (const scale of [2, 3]) {
  renderPng(
    `${IOS_ASSETS}/LaunchMedal.imageset/LaunchMedal@${scale}x.png`,
    IOS_LAUNCH_MEDAL,
    scale,
  );
}
