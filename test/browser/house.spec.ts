import { expect, test } from '../support/browser';

test('the editor refuses with the reason, keeps what was entered, and asks before losing it', async ({
  app,
}) => {
  await app.open({ added: 4, grouped: 2 });
  await app.tap('New group');
  await expect(app.role('checkbox', 'Hall, Already in Street side')).toBeDisabled();
  await app.role('checkbox', /^Study/).click();
  await app.saveName('street SIDE');
  await expect(app.role('alert')).toHaveText([/“Street side” is already taken/, 'Choose at least 2 lights.']);
  await app.tap('Back', 'Keep editing');
  await expect(app.role('textbox', 'Name')).toHaveValue('street SIDE');
  await app.role('checkbox', /^Attic/).click();
  await app.saveName('Garden');
  await app.flip('Garden power');
  await expect.poll(() => app.everyLight('on')).toEqual([true, true, false, false]);

  const written = await app.writes(2);
  await app.tap('Garden', 'Edit', 'Delete group', 'Delete');
  await expect(app.card('Street side')).toBeVisible();
  await expect(app.card('Garden')).toHaveCount(0);
  expect(await app.writes(2)).toEqual(written);
});

test('one tap reaches twelve lights over three links, and the sheet tells which is still to come', async ({
  app,
}) => {
  await app.open({ added: 12, grouped: 12 });
  await app.lab('setPhone', { maxLinks: 3 });
  await app.setLight(0, { inRange: false });
  await app.flip('All lights power');
  await app.tap('All lights');
  await expect(app.text(/· up to date$/)).toHaveCount(11, { timeout: 90_000 });
  await expect(app.text('Out of range · pending')).toBeVisible();
  expect(await app.everyLight('on')).toEqual([true, ...Array(11).fill(false)]);
  await app.tap('Discard the change to Kitchen');
  await expect(app.text(/· up to date$/)).toHaveCount(12);
});

test('a group whose members differ says "Mixed", until "Apply to all"', async ({ app }) => {
  await app.open({ added: 3, grouped: 3 });
  await app.tap('Street side');
  await app.dragWheelTo(240);
  await expect(app.card('On')).toContainText('3 of 3 up to date');
  await app.expectLight(1, { rgb: [0, 0, 255] });
  await app.setLight(1, { rgb: [255, 255, 255] });
  await expect(app.role('img', 'Preview, blue, white, Mixed')).toBeVisible();
  await app.tap('Apply to all');
  await app.expectLight(1, { rgb: [0, 0, 255] });
});

test('Flow is reordered without a gesture, and a tapped member blinks', async ({ app }) => {
  await app.open({ added: 3, grouped: 3 });
  await app.tap('Street side');
  await app.choose('Flow');
  await expect(app.text(/Flow needs a moving effect/)).toBeVisible();
  await app.tap('Move Study up');
  await expect.poll(() => app.everyLight('phaseOffset')).toEqual([0, 666, 333]);
  await app.tap('Hall');
  await expect.poll(() => app.everyLight('blinking')).toEqual([false, true, false]);
});

test('a scene is saved, applied, updated, renamed and deleted', async ({ app }) => {
  await app.open({ added: 2, nearby: 2 });
  await app.tap('Save as a scene');
  await app.saveName('Cosy');
  await app.flip('All lights power');
  await expect.poll(() => app.everyLight('on')).toEqual([false, false]);
  await expect(app.button('Cosy')).toHaveAttribute('aria-pressed', 'false');
  await app.tap('Cosy');
  await expect.poll(() => app.everyLight('on')).toEqual([true, true]);
  await app.flip('Hall power');
  await app.tap('Edit scenes', 'Cosy', 'Update scene', 'Edit scenes', 'Cosy');
  await app.saveName('Late');
  await expect(app.button('Late')).toHaveAttribute('aria-pressed', 'true');
  await app.tap('Edit scenes', 'Late', 'Delete scene', 'Delete');
  await expect(app.button('Edit scenes')).toHaveCount(0);
  expect(await app.storedKeys('glowsill/real/scene')).toEqual([]);
});
