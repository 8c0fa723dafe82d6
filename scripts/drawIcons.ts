import { chromium } from '@playwright/test';
import { colors } from '../constants/colors';
import { chromiumPath } from './chromiumPath';

/** Three rising approval levels under a tick, on a 100-unit square. */
const emblem = (scale: number): string => `
  <g transform="translate(50 50) scale(${scale}) translate(-50 -50)" fill="${colors.card}">
    <rect x="22" y="62" width="15" height="15" rx="4" opacity="0.5"/>
    <rect x="42.5" y="49" width="15" height="28" rx="4" opacity="0.75"/>
    <rect x="63" y="23" width="15" height="54" rx="4"/>
    <path d="M25.5 36l8.5 8.5L52 26.5" fill="none" stroke="${colors.card}" stroke-width="7"
      stroke-linecap="round" stroke-linejoin="round"/>
  </g>`;

const ground = (corner: number): string => `<rect width="100" height="100" rx="${corner}" fill="${colors.primary}"/>`;

const pictures = [
  { file: 'assets/icon.png', size: 1024, drawing: ground(0) + emblem(1) },
  // Android shows only the middle two thirds of an adaptive icon.
  { file: 'assets/adaptive-icon.png', size: 1024, drawing: emblem(0.66) },
  { file: 'assets/mark.png', size: 384, drawing: ground(25) + emblem(1) },
];

async function drawIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: chromiumPath() });
  for (const { file, size, drawing } of pictures) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`<body style="margin:0"><svg viewBox="0 0 100 100" display="block">${drawing}</svg>`);
    await page.screenshot({ path: file, omitBackground: true });
  }
  await browser.close();
}

void drawIcons();
