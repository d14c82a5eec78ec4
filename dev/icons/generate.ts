/** Makes every icon and launch image from assets/icon/icon.svg. Run it from the project's root. */
import { mkdir, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import sharp, { type Sharp } from 'sharp';
import { PALETTES } from '../../src/shared/theme/colors';
import { drawVariant, type Variant } from './artwork';

const ANDROID = 'android/app/src/main/res';
const IOS = 'ios/Slowleaf/Images.xcassets';

const WHITE = { blade: '#FFFFFF', fold: '#FFFFFF' };
const ON_LIGHT = { blade: PALETTES.light.primary, fold: PALETTES.dark.primary };
const ON_DARK = { blade: PALETTES.dark.text, fold: PALETTES.dark.primary };

/** Launchers show the middle 72 dp of an adaptive icon's 108, often cut to a circle. */
const ADAPTIVE_SCALE = 0.58;
/** Android 12 cuts its 288 dp launch image to a circle of 192. iOS gets the same size. */
const LAUNCH_SIZE = 288;
const LAUNCH: Record<'light' | 'dark', Variant> = {
  light: { ground: 'none', scale: 0.6, colors: ON_LIGHT },
  dark: { ground: 'none', scale: 0.6, colors: ON_DARK },
};

const DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

const ANDROID_IMAGES: [folder: string, name: string, dp: number, variant: Variant][] = [
  ['mipmap', 'ic_launcher', 48, { ground: { cornerRadius: 0.1875 }, scale: 1 }],
  ['mipmap', 'ic_launcher_round', 48, { ground: { cornerRadius: 0.5 }, scale: 0.87 }],
  ['mipmap', 'ic_launcher_foreground', 108, { ground: 'none', scale: ADAPTIVE_SCALE }],
  [
    'mipmap',
    'ic_launcher_monochrome',
    108,
    { ground: 'none', scale: ADAPTIVE_SCALE, colors: WHITE },
  ],
  ['drawable', 'ic_notification', 24, { ground: 'none', scale: 1.3, colors: WHITE }],
  ['drawable', 'launch_leaf', LAUNCH_SIZE, LAUNCH.light],
  ['drawable-night', 'launch_leaf', LAUNCH_SIZE, LAUNCH.dark],
];

function render(variant: Variant, pixels: number): Sharp {
  return sharp(Buffer.from(drawVariant(variant)))
    .resize(pixels, pixels)
    .png({ compressionLevel: 9 });
}

async function save(path: string, image: Sharp | string): Promise<void> {
  await mkdir(dirname(path), { recursive: true });
  await writeFile(path, typeof image === 'string' ? image : await image.toBuffer());
}

async function main(): Promise<void> {
  for (const [folder, name, dp, variant] of ANDROID_IMAGES) {
    for (const [density, factor] of Object.entries(DENSITIES)) {
      await save(`${ANDROID}/${folder}-${density}/${name}.png`, render(variant, dp * factor));
    }
  }

  // Xcode derives every size from this one. The App Store refuses an icon with an alpha channel.
  const appIcon = render({ ground: { cornerRadius: 0 }, scale: 1 }, 1024).removeAlpha();
  await save(`${IOS}/AppIcon.appiconset/icon.png`, appIcon);
  for (const [appearance, variant] of Object.entries(LAUNCH)) {
    for (const factor of [2, 3]) {
      const path = `${IOS}/LaunchLeaf.imageset/${appearance}@${factor}x.png`;
      await save(path, render(variant, LAUNCH_SIZE * factor));
    }
  }

  await save(
    'web/public/favicon.svg',
    drawVariant({ ground: { cornerRadius: 0.21875 }, scale: 1.15 }),
  );
}

main().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
