// Draws the PNG files in assets/ from the mark below: the sun over the horizon, seen through an arched window.
import { chromium } from '@playwright/test';

import { findChromium } from './findChromium';

const MARK = `
  <path d="M-25 33 V-8 a25 25 0 0 1 50 0 V33 Z" fill="none" stroke="currentColor" stroke-width="6" stroke-linejoin="round"/>
  <path d="M-13 14 a13 13 0 0 1 26 0 Z" fill="currentColor"/>
  <path d="M-25 16 H25" stroke="currentColor" stroke-width="5"/>`;

/** `extent` is the width of the image in the mark's units, so a larger one leaves more margin. */
const ICONS = [
  { name: 'icon', size: 1024, extent: 116, color: 'white', background: 'black' },
  { name: 'adaptive-icon', size: 1024, extent: 160, color: 'white', background: 'transparent' },
  { name: 'splash-light', size: 1024, extent: 160, color: 'black', background: 'transparent' },
  { name: 'notification-icon', size: 96, extent: 82, color: 'white', background: 'transparent' },
];

async function renderIcons() {
  const browser = await chromium.launch({ executablePath: findChromium() });
  for (const { name, size, extent, color, background } of ICONS) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    const viewBox = [-extent / 2, -extent / 2, extent, extent].join(' ');
    await page.setContent(
      `<body style="margin:0;color:${color};background:${background}"><svg display="block" viewBox="${viewBox}">${MARK}</svg>`,
    );
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void renderIcons();
