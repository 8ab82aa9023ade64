import { expect } from './browser';

/** Walks through every screen, sheet, dialog and state, calling `stop` with a name at each. */
export const TOURS = {
  async adding(app, stop) {
    await app.open();
    await expect(app.button('Try demo')).toBeVisible();
    await stop('welcome');
    await app.lab('setPhone', { permission: 'denied' });
    await app.tap('Add a light');
    for (const [name, phone, words] of [
      ['denied', {}, 'Bluetooth permission needed'],
      ['unsupported', { permission: 'unsupported' }, 'No Bluetooth Low Energy'],
      ['bluetooth-off', { permission: 'granted', bluetoothOn: false }, 'Bluetooth is off'],
    ]) {
      await app.lab('setPhone', phone);
      await expect(app.text(words)).toBeVisible();
      await stop(`scan-${name}`);
    }
    for (const index of [0, 1, 2]) await app.setLight(index, { inRange: false });
    await app.lab('setPhone', { bluetoothOn: true });
    await expect(app.text('No lights found')).toBeVisible();
    await stop('scan-nothing');
    for (const index of [0, 1, 2]) await app.setLight(index, { inRange: true });
    await app.tap('Back');
    await stop('home-empty');
    await app.tap('Add', 'Glowsill 4F2A');
    await app.saveName('Kitchen');
    await app.tap('Add a light');
    await expect(app.button('Add all')).toBeVisible();
    await stop('scan');
    await app.setLight(2, { inRange: false });
    await app.tap('Glowsill D464');
    await stop('scan-connecting');
    await expect(app.text('Could not connect')).toBeVisible();
    await stop('scan-failed');
    await app.setLight(2, { inRange: true });
    await app.tap('Add all');
    await expect(app.role('textbox', 'Name')).toBeVisible();
    await stop('naming');
    await app.saveName('kitchen');
    await stop('naming-refused');
  },

  async controlling(app, stop) {
    await app.open({ added: 6, grouped: 3, favourites: 7 });
    await app.openLight('Attic');
    await app.tap('Favourite 1');
    await app.choose('High', 'Flame');
    await app.flip('Summer Mode');
    await app.tap('Back', 'Attic');
    await stop('light');
    await app.tap('Fine-tune');
    await stop('fine-tune');
    await app.tap('Close', 'Delete favourite');
    await stop('undo');
    await app.tap('Undo', 'Back', 'Save as a scene');
    await stop('scene-new');
    await app.saveName('Cosy');
    await app.tap('Street side');
    await app.choose('Flow', 'Water');
    await app.dragWheelTo(200, 88);
    await app.tap('Back', 'Street side');
    await stop('group');
    await app.tap('Edit');
    await stop('group-editor');
    await app.tap('Delete group');
    await stop('group-delete');
    await app.tap('Cancel', 'Back', 'Back', 'Save as a scene');
    await app.saveName('Harbour');
    await stop('home');
    await app.tap('Edit scenes');
    await stop('scenes');
    await app.tap('Cosy');
    await stop('scene-edit');
    await app.tap('Delete scene');
    await stop('scene-delete');
    await app.tap('Cancel', 'New group');
    await app.saveName('hall');
    await stop('group-refused');
    await app.tap('Back');
    await stop('group-discard');
    await app.tap('Discard', 'Settings');
    await stop('settings');
    await app.tap('Clear all data');
    await stop('clear-all');
  },

  async troubles(app, stop) {
    await app.open({ added: 3, grouped: 2, mode: 'flow', stored: { 'glowsill/real/scene/torn': '{' } });
    await expect(app.text('A saved record was damaged')).toBeVisible();
    await stop('home-damaged');
    await app.tap('Dismiss');
    await app.openLight('Hall');
    await app.flip('Summer Mode');
    await app.setLight(1, { batteryPct: 8 });
    await app.setLight(2, { fault: true });
    await app.setLight(0, { inRange: false });
    await expect(app.role('switch', 'Hall power')).toBeDisabled();
    await stop('light-paused');
    await app.tap('Energy');
    await stop('energy-paused');
    await app.tap('Back', 'Back', 'Kitchen');
    await app.choose('Shooting Star');
    await app.dragWheelTo(265, 70);
    await expect(app.text('Out of range · pending')).toBeVisible();
    await stop('light-away');
    await app.tap('Energy');
    await stop('energy-away');
    await app.tap('Back', 'Back', 'Street side');
    await stop('group-mixed');
    await app.tap('Back');
    await stop('home-troubled');
    await app.tap('All lights');
    await stop('all-lights');
    await app.tap('Close');
    await app.lab('setPhone', { bluetoothOn: false });
    await app.text('Bluetooth is off').scrollIntoViewIfNeeded();
    await stop('home-bluetooth-off');
  },

  async twelve(app, stop) {
    await app.open({
      added: 13,
      grouped: 12,
      name: (index) => `Wide west wing window ${index + 10}`,
    });
    await app.tap('Street side');
    await app.choose('Flow', 'Shooting Star');
    await app.tap('Back');
    await stop('home-twelve');
    await app.tap('Street side');
    await stop('group-twelve');
    await app.tap('Order');
    await stop('group-twelve-order');
    await app.tap('On');
    await stop('group-twelve-sheet');
    await app.tap('Close', 'Back', 'Wide west wing window 10');
    await stop('light-long-name');
  },

  async caring(app, stop) {
    await app.open({ added: 3, grouped: 2, sky: 'day' });
    await app.setLight(0, { batteryPct: 82 });
    await app.openLight('Kitchen', 'Energy');
    await app
      .button(/day \d/)
      .nth(5)
      .click();
    await expect(app.button(/^12:00, solar/)).toBeVisible();
    await stop('energy');
    await app.tap('12:00');
    await app.role('group', 'Solar total').scrollIntoViewIfNeeded();
    await stop('energy-hour');
    await app.tap('Back', 'Device Info');
    await stop('device-info');
    await app.tap('Rename');
    await stop('rename');
    await app.tap('Close', 'Remove light');
    await stop('remove');
    await app.tap('Cancel', 'Back', 'Firmware Update');
    await stop('firmware-empty');
    await app.chooseFile(Buffer.from('A photo of the garden'), 'garden.jpg');
    await stop('firmware-refused');
    await app.chooseFile(await app.firmwareFile('1.1.0', 9_000), 'glowsill-1.1.0.bin');
    await app.tap('Start');
    await stop('firmware-older');
    await app.tap('Cancel');
    await app.chooseFile(await app.firmwareFile('1.3.0', 312 * 1024));
    await app.setLight(0, { batteryPct: 20 });
    await expect(app.button('Start')).toBeDisabled();
    await stop('firmware-flat');
    await app.setLight(0, { batteryPct: 82, delayMs: 900 });
    await app.tap('Start');
    await expect(app.text(/^[2-9]\d %$/).nth(1)).toBeVisible();
    await stop('firmware');
    await app.tap('Back');
    await stop('firmware-leaving');
    await app.lab('setPhone', { bluetoothOn: false });
    await expect(app.button('Retry')).toBeVisible();
    await stop('firmware-failed');
    await app.lab('setPhone', { bluetoothOn: true });
    await app.setLight(0, { delayMs: 0 });
    await app.tap('Retry');
    await expect(app.button('Done')).toBeVisible();
    await stop('firmware-done');
  },

  async demo(app, stop) {
    await app.open();
    await app.tap('Try demo');
    await expect(app.card('Kitchen')).toContainText(/Connected.*\d %/);
    await stop('demo');
    await app.tap('Simulate');
    await stop('simulate');
    await app.tap('Close', 'Kitchen');
    await stop('demo-light');
    await app.tap('Energy');
    await app
      .button(/day \d/)
      .nth(5)
      .click();
    await stop('demo-energy');
  },
};
