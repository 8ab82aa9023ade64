import { test } from '../support/browser';
import { TOURS } from '../support/tours';

// A browser has no setting for the size of text in pixels, so the app's own type rules are doubled.
function doubleText() {
  const rules = [...document.styleSheets].flatMap((sheet) => [...sheet.cssRules]);
  for (const { style } of rules) {
    for (const size of ['fontSize', 'lineHeight']) {
      if (style?.[size].endsWith('px')) style[size] = `calc(2 * ${style[size]})`;
    }
  }
}

const SETTINGS = {
  dark: { colorScheme: 'dark' },
  light: { colorScheme: 'light' },
  small: { colorScheme: 'dark', viewport: { width: 320, height: 568 } },
  tablet: { colorScheme: 'light', viewport: { width: 820, height: 1180 } },
  doubled: { colorScheme: 'dark' },
} as const;

for (const [setting, options] of Object.entries(SETTINGS)) {
  test.describe(setting, () => {
    test.use(options);
    for (const [name, tour] of Object.entries(TOURS)) {
      test(`review ${name}`, ({ app, page }) =>
        tour(app, async (stop) => {
          if (setting === 'doubled') await page.evaluate(doubleText);
          await page.waitForTimeout(600);
          await page.screenshot({ path: `.expo/review/${setting}/${stop}.png` });
        }));
    }
  });
}
