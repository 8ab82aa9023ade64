import { expect, test } from '../support/browser';

test.beforeEach(async ({ app }) => {
  await app.open({ added: 1 });
  await app.setLight(0, { batteryPct: 80 });
  await app.openLight('Kitchen', 'Firmware Update');
});

test('leaving an update asks first, and stopping it lets the screen sleep', async ({ app, page }) => {
  const keptAwake = () => page.evaluate(() => lab.phone.keptAwake);
  await app.setLight(0, { delayMs: 900 });
  await app.chooseFile(await app.firmwareFile('1.3.0', 524_288));
  await app.tap('Start', 'Back', 'Carry on');
  await expect(app.text(/^About \d+ s left$/)).toBeVisible();
  expect(await keptAwake()).toBe(true);
  await app.tap('Cancel update', 'Stop', 'Start', 'Back', 'Stop');
  await expect(app.card('Firmware Update')).toContainText('1.2.0');
  expect(await keptAwake()).toBe(false);
});

test('a refused file names its cause, and an older version installs once confirmed', async ({ app }) => {
  await app.chooseFile(await app.firmwareFile('1.3.0', 524_289));
  await expect(app.role('alert')).toContainText('over 512 KB');
  await app.chooseFile(await app.firmwareFile('1.1.9', 9_000), 'download (2)');
  await app.tap('Start', 'Install');
  await expect(app.text('Updated to 1.1.9')).toBeVisible();
  await app.expectLight(0, { firmware: '1.1.9' });
});
