import { expect, test } from '../support/browser';

test('three lights get their own looks, and follow a night and a day in Summer Mode', async ({
  app,
  page,
}) => {
  const looks = [
    ['Hall', 0, 'Low', 'Candlelight', { rgb: [255, 0, 0], brightness: 0, effect: 1 }],
    ['Porch', 120, 'High', 'Water', { rgb: [0, 255, 0], brightness: 2, effect: 3 }],
    ['Attic', 240, 'Medium', 'Shooting Star', { rgb: [0, 0, 255], brightness: 1, effect: 4 }],
  ];
  await app.open();
  for (const [index, [name, hue, brightness, effect, received]] of looks.entries()) {
    await app.tap('Add a light', (await app.light(index)).advertisedName);
    await app.expectLight(index, { blinking: true });
    await app.saveName(`  ${name} `);
    await app.expectLight(index, { blinking: false });
    expect(await app.writes(index)).toEqual([]);
    await app.openLight(name);
    await app.dragWheelTo(hue);
    await app.choose(brightness, effect);
    await app.expectLight(index, received);
    await app.tap('Back');
  }
  await app.tap('All lights');
  await app.flip('Summer Mode');
  await expect.poll(() => app.everyLight('summerMode')).toEqual([true, true, true]);
  await expect(app.text('Connected · up to date')).toHaveCount(3);
  await page.reload();
  for (const [sky, checked] of [
    ['day', false],
    ['night', true],
  ]) {
    await app.lab('setSky', sky);
    for (const [name] of looks) await expect(app.role('switch', `${name} power`)).toBeChecked({ checked });
  }
  await expect(app.card('Porch')).toContainText('Auto on at night');
  expect(await app.writes()).toEqual([]);
});

test('"Add all" names each light in turn while it alone blinks', async ({ app }) => {
  await app.open();
  await app.tap('Add a light');
  await expect(app.button(/signal$/)).toHaveCount(3);
  await app.tap('Add all');
  for (const [index, name] of ['Living room', 'Kitchen', 'Bedroom'].entries()) {
    await expect(app.role('dialog', `Name this light (${index + 1} of 3)`)).toBeVisible();
    await expect(app.role('textbox', 'Name')).toHaveValue(name);
    await expect.poll(async () => (await app.everyLight('blinking')).filter(Boolean)).toHaveLength(1);
    await app.tap('Save');
  }
  await expect(app.card('All lights')).toContainText('3 on');
});

test('Scan says when it finds nothing, and Retry looks again', async ({ app }) => {
  await app.open({ nearby: 1 });
  await app.setLight(0, { inRange: false });
  await app.tap('Add a light');
  await expect(app.text('No lights found')).toBeVisible();
  await app.tap('Retry');
  await expect(app.text('Looking for lights nearby')).toBeVisible();
  await app.setLight(0, { inRange: true });
  await expect(app.card('Glowsill 4F2A')).toBeVisible();
});

test('over a slow link the thumb stays where it was let go, and the light ends on that colour', async ({
  app,
  page,
}) => {
  await app.open({ added: 1 });
  await app.openLight();
  await app.setLight(0, { delayMs: 400 });
  const at = await app.wheel();
  await page.mouse.move(...at(0, 95));
  await page.mouse.down();
  for (let hue = 0; hue <= 240; hue += 4) await page.mouse.move(...at(hue, 105));
  const thumb = app.role('slider').locator('> div').last();
  await expect(thumb).toHaveCSS('background-color', 'rgb(0, 0, 255)');
  const places = await thumb.evaluateHandle((element) => {
    const seen = new Set();
    (function look() {
      seen.add(getComputedStyle(element).transform);
      requestAnimationFrame(look);
    })();
    return seen;
  });
  await page.mouse.up();
  await app.expectLight(0, { rgb: [0, 0, 255] });
  await expect(app.text('Connected · up to date')).toBeVisible();
  expect(await places.evaluate((seen) => [...seen])).toHaveLength(1);
});

test('a favourite is saved once, applied by a tap, deleted by a long press, and comes back on Undo', async ({
  app,
}) => {
  await app.open({ added: 1 });
  await app.openLight();
  await app.dragWheelTo(120);
  await expect(app.role('slider')).toHaveAttribute('aria-valuenow', '120');
  await app.tap('Save favourite', 'Save favourite', 'Fine-tune', 'Next hue', 'Paler', 'Close');
  await expect(app.role('slider')).toHaveAttribute('aria-valuetext', 'green, hue 130, saturation 90 %');
  const favourites = app.button(/^Favourite \d/);
  await favourites.click();
  await app.expectLight(0, { rgb: [0, 255, 0] });
  await favourites.click({ delay: 1_200 });
  await expect(favourites).toHaveCount(0);
  await app.tap('Undo');
  await expect(favourites).toHaveCount(1);
});

test('a paused light shows why, has its switch disabled, and still takes a look', async ({ app }) => {
  await app.open({ added: 1 });
  await app.setLight(0, { batteryPct: 5 });
  await expect(app.card('Kitchen')).toContainText('Paused to save battery, resumes when charged');
  await expect(app.role('switch', 'Kitchen power')).toBeDisabled();
  await app.openLight();
  await app.choose('Flame');
  await app.expectLight(0, { effect: 2, on: true });
  await app.setLight(0, { batteryPct: 25 });
  await expect(app.role('switch', 'Kitchen power')).toBeEnabled();
});

test('Device Info renames, blinks and removes a light, dissolving a group of two', async ({ app }) => {
  await app.open({ added: 2, grouped: 2 });
  await app.openLight('Kitchen', 'Device Info', 'Blink');
  await expect(app.text('Kitchen is blinking')).toBeVisible();
  await app.tap('Rename');
  await app.saveName('HALL');
  await expect(app.text('“Hall” is already taken. Choose another name.')).toBeVisible();
  await app.saveName('<b>Café</b> 🏠');
  await app.tap('Remove light');
  await expect(app.role('alertdialog', 'Remove <b>Café</b> 🏠?')).toContainText('the group is dissolved');
  await app.tap('Remove');
  await expect(app.role('switch', /power$/)).toHaveCount(2);
  await app.expectLight(0, { connected: false });
});

test('the theme is chosen in Settings, and kept', async ({ app, page }) => {
  await app.open({ added: 1 });
  await expect(app.role('heading', 'Glowsill')).toHaveCSS('color', 'rgb(255, 255, 255)');
  await app.tap('Settings');
  await app.choose('Light');
  await page.reload();
  await expect(app.role('heading', 'Glowsill')).toHaveCSS('color', 'rgb(17, 24, 39)');
});

test('a wide window has the lab beside the app, and the lab works the lights', async ({ app, page }) => {
  await page.setViewportSize({ width: 1400, height: 900 });
  await app.open({ added: 1 });
  await app.role('group', 'Glowsill 4F2A').getByRole('switch', { name: 'Flat battery' }).click();
  await expect(app.card('Kitchen')).toContainText('Paused');
  const download = page.waitForEvent('download');
  await app.tap('Download sample firmware');
  expect((await download).suggestedFilename()).toBe('glowsill-1.3.0.bin');
});
