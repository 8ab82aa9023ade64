import { expect, test } from '../support/browser';

test('a buyer walks through every screen without Bluetooth or a permission', async ({ app, page }) => {
  await app.open();
  await app.tap('Try demo');
  await expect(app.card('All lights')).toContainText('3 on');
  await app.tap('Simulate');
  await app.choose('Night', 'Day');
  await app.tap('Close');
  await expect(app.role('switch', 'Bedroom power')).not.toBeChecked();

  await app.tap('New group');
  for (const name of [/^Living room/, /^Kitchen/]) await app.role('checkbox', name).click();
  await app.saveName('Front');
  await app.tap('Front');
  await app.choose('Flow', 'Water');
  await expect(app.card('On')).toContainText('2 of 2 up to date');

  await app.tap('Back', 'Kitchen', 'Energy');
  await expect(app.text('Live')).toBeVisible();
  await app
    .button(/day \d/)
    .first()
    .click();
  await expect(page.getByTestId('bar')).toHaveCount(24);
  await app.tap('Back', 'Firmware Update', 'Use a sample file', 'Start', 'Done', 'Device Info');
  await expect(app.text('1.3.0')).toBeVisible();
  await app.tap('Remove light', 'Remove', 'Add a light');
  await app.button(/signal$/).click();
  await app.saveName('Porch');
  await expect(app.card('Porch')).toContainText('Water');
  await app.tap('Settings', 'Back', 'Exit');
  await expect(app.text('No lights yet')).toBeVisible();
  expect(await page.evaluate(() => [lab.managersCreated, lab.phone.permissionRequests])).toEqual([0, 0]);
});

test('a visit to the demo leaves the real records alone, and the edit in flight is then sent', async ({
  app,
}) => {
  await app.open({ added: 2, favourites: 2 });
  await app.openLight('Hall');
  await expect.poll(() => app.storedKeys('glowsill/real/history')).toHaveLength(2);
  await app.setLight(1, { inRange: false });
  await app.choose('Water');
  const keys = (await app.storedKeys('glowsill/real/')).sort();
  await app.tap('Back', 'Settings');
  await app.flip('Demo Mode');
  await app.tap('Back', 'Living room', 'Save favourite', 'Back', 'Save as a scene');
  await app.saveName('Cosy');
  await app.flip('All lights power');
  await app.setLight(1, { inRange: true });
  await app.tap('Settings', 'Reset demo data', 'Back');
  expect(await app.writes(1)).toEqual([]);
  await app.tap('Exit');
  await expect.poll(() => app.writes(1)).toMatchObject([{ effect: 3, on: true }]);
  expect((await app.storedKeys('glowsill/real/')).sort()).toEqual(keys);
});

test('"Clear all data" leaves no key or link, and shows Welcome', async ({ app }) => {
  await app.open({ added: 3, grouped: 2, favourites: 2 });
  await app.tap('Settings', 'Clear all data');
  await app.expectLight(0, { connected: true });
  await app.tap('Clear');
  await expect(app.button('Try demo')).toBeVisible();
  await expect.poll(() => app.everyLight('connected')).toEqual([false, false, false]);
  expect(await app.storedKeys()).toEqual([]);
});
