// Draws the Android widget as the launcher's picker shows it. One image serves both languages, so rows are bars.
import type { Browser } from '@playwright/test';
import { readFileSync } from 'node:fs';

import { palettes } from '../src/theme/palettes';

const VIEWPORT = { width: 320, height: 180 };
const FONT_PATHS = {
  400: require.resolve('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf'),
  700: require.resolve('@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf'),
};
const { card, outline, control, text, secondaryText, primary, onPrimary, areas } = palettes.light;

const STROKE = 'fill="none" stroke-linecap="round" stroke-linejoin="round"';

const MARKERS = {
  open: `<circle r="9" ${STROKE} stroke="${control}" stroke-width="1.5"/>`,
  event: `<g ${STROKE} stroke="${areas.calendar}" stroke-width="1.3">
    <rect x="-7" y="-6" width="14" height="13" rx="2"/><path d="M-7 -2 H7 M-4 -8 V-6 M4 -8 V-6"/></g>`,
  done: `<circle r="9.75" fill="${text}"/>
    <path d="M-4 0.5 L-1.3 3.5 L4.2 -3.5" ${STROKE} stroke="${card}" stroke-width="1.6"/>`,
};

const ROWS = [
  { marker: MARKERS.event, titleWidth: 112, titleColor: control, time: '9:30' },
  { marker: MARKERS.open, titleWidth: 156, titleColor: control, time: '11:00' },
  { marker: MARKERS.done, titleWidth: 92, titleColor: outline, time: '' },
];

function drawBar(x: number, y: number, width: number, height: number, color: string): string {
  return `<rect x="${x}" y="${y - height / 2}" width="${width}" height="${height}" rx="${height / 2}" fill="${color}"/>`;
}

function drawRow({ marker, titleWidth, titleColor, time }: (typeof ROWS)[number], index: number): string {
  return `<g transform="translate(30 ${78 + index * 36})">
    ${marker}${drawBar(18, 0, titleWidth, 7, titleColor)}
    <text x="272" y="4" text-anchor="end" font-size="12" fill="${secondaryText}">${time}</text></g>`;
}

function buildFontFace([weight, fontPath]: [string, string]): string {
  const url = `data:font/ttf;base64,${readFileSync(fontPath, 'base64')}`;
  return `@font-face { font-family: Inter; font-weight: ${weight}; src: url(${url}) }`;
}

const PAGE = `
  <style>
    ${Object.entries(FONT_PATHS).map(buildFontFace).join('')}
    body { margin: 0; font-family: Inter }
  </style>
  <svg display="block" width="${VIEWPORT.width}" height="${VIEWPORT.height}">
    <rect x="0.5" y="0.5" width="${VIEWPORT.width - 1}" height="${VIEWPORT.height - 1}" rx="24" fill="${card}" stroke="${outline}"/>
    ${drawBar(20, 22, 84, 6, outline)}
    <text x="19" y="49" font-weight="700" font-size="20" letter-spacing="-0.7" fill="${text}">Mirador</text>
    <g transform="translate(288 35)">
      <circle r="16" fill="${primary}"/><path d="M-6 0 H6 M0 -6 V6" ${STROKE} stroke="${onPrimary}" stroke-width="2.4"/>
    </g>
    ${ROWS.map(drawRow).join('')}
  </svg>`;

export async function renderWidgetPreview(browser: Browser): Promise<void> {
  const page = await browser.newPage({ viewport: VIEWPORT, deviceScaleFactor: 2 });
  await page.setContent(PAGE);
  await page.screenshot({ path: 'assets/widget-preview.png', omitBackground: true });
}
