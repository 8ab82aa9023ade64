import { test } from '@playwright/test';
import { BULB, WINDOW_BOX, WINDOW_PATHS } from '../../src/components/window/shape';
import { NIGHT } from '../../src/theme/art';

const AMBER = '#ff8a1f';
const { arch, bars, sill, lampBase } = WINDOW_PATHS;
const bulb = `cx="${BULB.cx}" cy="${BULB.cy}"`;

const LIT = `
  <filter id="glow" x="-1" y="-1" width="3" height="3"><feGaussianBlur stdDeviation="10"/></filter>
  <radialGradient id="shine" ${bulb} r="42" gradientUnits="userSpaceOnUse">
    <stop stop-color="${NIGHT.flame}"/><stop offset="1" stop-color="${AMBER}"/>
  </radialGradient>
  <path d="${arch}" fill="${AMBER}" filter="url(#glow)"/>
  <path d="${arch}" fill="url(#shine)"/>
  <path d="${bars}" stroke="${NIGHT.glass}" stroke-width="3.5"/>
  <path d="${arch}" fill="none" stroke="${NIGHT.sill}" stroke-width="3.5"/>
  <circle ${bulb} r="${BULB.r}" fill="${NIGHT.shine}"/>
  <path d="${lampBase}" fill="${NIGHT.lampBase}"/>
  <path d="${sill}" stroke="${NIGHT.sill}" stroke-width="6" stroke-linecap="round"/>`;

const OUTLINE = `
  <path d="${arch}${bars}" fill="none" stroke="white" stroke-width="5"/>
  <circle ${bulb} r="${BULB.r}" fill="white"/>
  <path d="${sill}" stroke="white" stroke-width="7" stroke-linecap="round"/>`;

const SKY = `linear-gradient(${NIGHT.sky.join()})`;

// Android may crop an adaptive icon to a circle of 61 % of its side.
for (const [name, pixels, drawing, share, background] of [
  ['icon', 1024, LIT, 0.72, SKY],
  ['adaptive-icon', 1024, LIT, 0.52, 'none'],
  ['monochrome-icon', 1024, OUTLINE, 0.52, 'none'],
  ['splash', 1024, LIT, 0.66, 'none'],
  ['favicon', 48, LIT, 0.9, SKY],
] as const) {
  test(`asset ${name}`, async ({ page }) => {
    const box = WINDOW_BOX / share;
    const corner = (WINDOW_BOX - box) / 2;
    await page.setViewportSize({ width: pixels, height: pixels });
    await page.setContent(
      `<svg viewBox="${corner} ${corner} ${box} ${box}" style="position: fixed; inset: 0; background: ${background}">${drawing}</svg>`,
    );
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
  });
}
