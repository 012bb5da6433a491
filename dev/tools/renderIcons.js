import { COLORS } from '@midrail/mobile/src/constants/theme.js';
import { BRAND_MARK } from '@midrail/rules';
import { chromium } from '@playwright/test';
import { resolveProjectPath } from '../server/paths.js';
import { getLaunchOptions } from '../testing/chromium.js';

// Android crops an adaptive icon to its middle two thirds, and reads only the alpha of a notification icon.
const ICONS = [
  { fileName: 'icon.png', size: 1024, cornerRadius: 0, scale: 0.9 },
  { fileName: 'adaptive-icon.png', size: 1024, scale: 0.62 },
  { fileName: 'splash.png', size: 512, cornerRadius: 16 },
  { fileName: 'notification-icon.png', size: 96, scale: 1.2 },
  { fileName: 'favicon.png', size: 64, cornerRadius: 16 },
];

function buildSvg({ size, cornerRadius, scale = 1 }) {
  const background =
    cornerRadius === undefined
      ? ''
      : `<rect width="64" height="64" rx="${cornerRadius}" fill="${COLORS.primary}"/>`;
  return `<svg width="${size}" height="${size}" viewBox="${BRAND_MARK.viewBox}">${background}
    <path d="${BRAND_MARK.path}" transform="scale(${scale})" transform-origin="center" fill="none"
      stroke="${COLORS.inverse}" stroke-width="${BRAND_MARK.strokeWidth}" stroke-linecap="round" stroke-linejoin="round"/>
  </svg>`;
}

const browser = await chromium.launch(getLaunchOptions());
const page = await browser.newPage();
for (const icon of ICONS) {
  await page.setContent(buildSvg(icon));
  await page
    .locator('svg')
    .screenshot({ path: resolveProjectPath(`mobile/assets/${icon.fileName}`), omitBackground: true });
}
await browser.close();
