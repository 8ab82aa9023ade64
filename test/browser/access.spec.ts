import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from '../support/browser';
import { TOURS } from '../support/tours';

/** The chart's bars are the exception, and the stepper beneath them does the same job. */
function findSmallTargets() {
  const roles = ['button', 'switch', 'radio', 'checkbox', 'slider'].map((role) => `[role=${role}]`);
  return [...document.querySelectorAll(roles.join())]
    .filter(({ offsetWidth, offsetHeight }) => offsetWidth > 0 && Math.min(offsetWidth, offsetHeight) < 44)
    .map((control) => control.ariaLabel ?? control.textContent)
    .filter((name) => !/^\d\d:00/.test(name));
}

for (const [colorScheme, viewport] of [
  ['dark', { width: 390, height: 844 }],
  ['light', { width: 320, height: 568 }],
] as const) {
  test.describe(`${colorScheme}, ${viewport.width} wide`, () => {
    test.use({ colorScheme, viewport, contextOptions: { reducedMotion: 'reduce' } });
    for (const [name, tour] of Object.entries(TOURS)) {
      test(`${name}: no serious barrier, and no target under 44 points`, ({ app, page }) =>
        tour(app, async (stop) => {
          const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
          const serious = violations
            .filter(({ impact }) => impact === 'serious' || impact === 'critical')
            .flatMap(({ id, nodes }) =>
              nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary} ${html}`),
            );
          expect.soft(serious, stop).toEqual([]);
          expect.soft(await page.evaluate(findSmallTargets), stop).toEqual([]);
        }));
    }
  });
}

test('colour, brightness and effect need no scrolling at 390 × 844', async ({ app }) => {
  await app.open({ added: 1 });
  await app.openLight();
  const [tile, power] = await Promise.all(
    [app.role('radio', 'Shooting Star'), app.role('switch', 'Kitchen power')].map((control) =>
      control.boundingBox(),
    ),
  );
  const insetsOfAPhone = 47 + 18;
  expect(tile.y + tile.height + insetsOfAPhone).toBeLessThan(power.y);
});

for (const [reducedMotion, moves] of [
  ['no-preference', true],
  ['reduce', false],
] as const) {
  test(`the preview ${moves ? 'plays' : 'holds still under reduced motion'}`, async ({ app, page }) => {
    await page.emulateMedia({ reducedMotion });
    await app.open();
    await app.tap('Try demo', 'Living room');
    const looks = await app.role('img', /^Preview/).evaluate(async (preview) => {
      const seen = [];
      while (seen.length < 40)
        seen.push(await new Promise((done) => requestAnimationFrame(() => done(preview.innerHTML))));
      return new Set(seen.slice(20)).size;
    });
    expect(looks > 1).toBe(moves);
  });
}
