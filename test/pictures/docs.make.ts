import { test } from '../support/browser';
import { TOURS } from '../support/tours';

const SHOWN = {
  adding: ['welcome', 'naming'],
  controlling: ['home', 'light', 'group'],
  troubles: ['all-lights'],
  caring: ['energy', 'firmware'],
};

async function photograph(page, name) {
  await page.waitForTimeout(800);
  await page.screenshot({ path: `docs/pictures/${name}.png` });
}

for (const [tour, stops] of Object.entries(SHOWN)) {
  test(`docs ${tour}`, ({ app, page }) =>
    TOURS[tour](app, (stop) => stops.includes(stop) && photograph(page, stop)));
}

test('docs lab', async ({ app, page }) => {
  await page.setViewportSize({ width: 1400, height: 880 });
  await app.open({ added: 3, nearby: 4 });
  await app.setLight(0, { rgb: [255, 138, 38], effect: 2, brightness: 2 });
  await app.setLight(1, { rgb: [255, 89, 186], effect: 1, summerMode: true });
  await app.setLight(2, { rgb: [38, 183, 255], effect: 3 });
  await app.openLight('Study', 'Back');
  await photograph(page, 'lab');
});
