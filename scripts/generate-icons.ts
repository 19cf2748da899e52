// Renders assets/logo.svg into the icons and splash images that app.config.ts refers to.
import { readFileSync } from 'node:fs';

import { launchChromium } from './chromium';

interface ImageDefinition {
  fileName: string;
  sizePx: number;
  /** The logo's height as a fraction of the image's height. */
  logoScale: number;
  color: string;
  background?: string;
}

const LIME = '#D3F26A';
// An Android launcher may mask everything outside a centred circle of 66/108 of the image.
const ADAPTIVE_LOGO_SCALE = 0.44;
// Android 12 and later mask the splash image with a circle.
const SPLASH_LOGO_SCALE = 0.72;

const IMAGES: ImageDefinition[] = [
  {
    fileName: 'icon.png',
    sizePx: 1024,
    logoScale: 0.68,
    color: LIME,
    background: 'linear-gradient(#0F524B, #0B3B37)',
  },
  { fileName: 'adaptive-icon.png', sizePx: 1024, logoScale: ADAPTIVE_LOGO_SCALE, color: LIME },
  { fileName: 'monochrome-icon.png', sizePx: 1024, logoScale: ADAPTIVE_LOGO_SCALE, color: '#000' },
  { fileName: 'notification-icon.png', sizePx: 96, logoScale: 0.92, color: '#FFF' },
  { fileName: 'splash-light.png', sizePx: 1024, logoScale: SPLASH_LOGO_SCALE, color: '#0B6158' },
  { fileName: 'splash-dark.png', sizePx: 1024, logoScale: SPLASH_LOGO_SCALE, color: LIME },
];

function createHtml(logoSvg: string, { logoScale, color, background }: ImageDefinition): string {
  return `<style>
    body { display: grid; place-items: center; height: 100vh; margin: 0; }
    body { color: ${color}; background: ${background ?? 'none'}; }
    svg { height: ${logoScale * 100}vh; }
  </style>${logoSvg}`;
}

async function generateIcons(): Promise<void> {
  const logoSvg = readFileSync('assets/logo.svg', 'utf8');
  const browser = await launchChromium();
  try {
    const page = await browser.newPage();
    for (const image of IMAGES) {
      await page.setViewportSize({ width: image.sizePx, height: image.sizePx });
      await page.setContent(createHtml(logoSvg, image));
      await page.screenshot({
        path: `assets/generated/${image.fileName}`,
        omitBackground: image.background === undefined,
      });
    }
  } finally {
    await browser.close();
  }
}

void generateIcons();
