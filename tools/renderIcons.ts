// Draws the PNG files in assets/ from the mark below: the sun over the horizon, seen through a spyglass.
import { chromium } from '@playwright/test';

import { findChromium } from './findChromium';
import { renderWidgetPreview } from './renderWidgetPreview';

const MARK = `
  <g fill="none" stroke="currentColor" stroke-width="6" stroke-linecap="round">
    <circle r="34"/>
    <path d="M-32 7 H32 M-11 19 H11"/>
  </g>
  <path d="M-16 5 a16 16 0 0 1 32 0 Z" fill="currentColor"/>`;

/** `extent` is the width of the image in the mark's units, so a larger one leaves more margin. */
const ICONS = [
  { name: 'icon', size: 1024, extent: 116, color: 'white', background: 'black' },
  { name: 'adaptive-icon', size: 1024, extent: 160, color: 'white', background: 'transparent' },
  { name: 'splash-light', size: 1024, extent: 160, color: 'black', background: 'transparent' },
  { name: 'notification-icon', size: 96, extent: 82, color: 'white', background: 'transparent' },
];

/** The brand images that tvOS requires, as name, width and height. */
const TV_IMAGES = [
  ['icon', 1280, 768],
  ['iconSmall', 400, 240],
  ['iconSmall2x', 800, 480],
  ['topShelf', 1920, 720],
  ['topShelf2x', 3840, 1440],
  ['topShelfWide', 2320, 720],
  ['topShelfWide2x', 4640, 1440],
] as const;

const IMAGES = [
  ...ICONS.map(({ size, ...icon }) => ({ ...icon, width: size, height: size })),
  ...TV_IMAGES.map(([name, width, height]) => ({
    name: `tv/${name}`,
    width,
    height,
    extent: 128,
    color: 'white',
    background: 'black',
  })),
];

async function renderIcons() {
  const browser = await chromium.launch({ executablePath: findChromium() });
  for (const { name, width, height, extent, color, background } of IMAGES) {
    const page = await browser.newPage({ viewport: { width, height } });
    const viewBox = [-extent / 2, -extent / 2, extent, extent].join(' ');
    await page.setContent(
      `<body style="margin:0;color:${color};background:${background}"><svg display="block" width="${width}" height="${height}" viewBox="${viewBox}">${MARK}</svg>`,
    );
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
  }
  await renderWidgetPreview(browser);
  await browser.close();
}

void renderIcons();
