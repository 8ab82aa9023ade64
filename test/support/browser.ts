import { test as base, expect, type Page } from '@playwright/test';
import { offsetOf } from '../../src/components/look/wheelGeometry';
import { storedRecords } from './records';

/** Uses the app as a person does, finding things by role and name, and works the lab beside it. */
class Driver {
  constructor(readonly page: Page) {}

  /** A fresh install, or with `added`, one that already has the first lights of the street. */
  async open({ nearby = 3, added = 0, sky = 'night', query = '', stored = {}, ...records } = {}) {
    await this.page.goto(`/?nearby=${Math.max(nearby, added)}${query}`);
    await this.lab('setSky', sky);
    if (added === 0) return;
    const lights = (await this.lab('lights')).slice(0, added);
    await this.page.evaluate((items) => void Object.assign(localStorage, items), {
      ...storedRecords(lights, records),
      ...stored,
    });
    await this.page.reload();
  }

  lab(method, ...details) {
    return this.page.evaluate(([name, given]) => globalThis.lab[name](...given), [method, details]);
  }

  async light(index = 0) {
    return (await this.lab('lights'))[index];
  }

  async writes(index = 0) {
    return this.lab('writes', (await this.light(index)).serial);
  }

  async setLight(index, change) {
    await this.lab('setLight', (await this.light(index)).serial, change);
  }

  async expectLight(index, state) {
    await expect.poll(() => this.light(index)).toMatchObject(state);
  }

  async everyLight(field) {
    return (await this.lab('lights')).map((light) => light[field]);
  }

  storedKeys(prefix = 'glowsill/') {
    return this.page.evaluate(
      (start) => Object.keys(localStorage).filter((key) => key.startsWith(start)),
      prefix,
    );
  }

  role(role, name = undefined) {
    return this.page.getByRole(role, { name, exact: true });
  }

  button(name) {
    return this.role('button', name);
  }

  card(title) {
    return this.button(new RegExp(`^${title},`));
  }

  text(words) {
    return this.page.getByText(words, { exact: true }).filter({ visible: true });
  }

  async tap(...names) {
    for (const name of names) await this.button(new RegExp(`^${name}(,|$)`)).click();
  }

  async choose(...names) {
    for (const name of names) await this.role('radio', name).click();
  }

  async flip(name) {
    await this.role('switch', name).click();
  }

  async saveName(name) {
    await this.role('textbox', 'Name').fill(name);
    await this.tap('Save');
  }

  async openLight(name = 'Kitchen', ...links) {
    await expect(this.card(name)).toContainText(/(Connected|Nearby).*\d %/);
    await this.tap(name, ...links);
  }

  /** Where a colour lies on the screen. A saturation over 100 is beyond the rim. */
  async wheel() {
    const wheel = this.role('slider', 'Colour wheel');
    await wheel.evaluate((element) => element.scrollIntoView({ block: 'center' }));
    const { x, y, width } = await wheel.boundingBox();
    return (hue, sat): [number, number] => {
      const offset = offsetOf({ hue, sat });
      return [x + width / 2 + offset.x, y + width / 2 + offset.y];
    };
  }

  async dragWheelTo(hue, sat = 105) {
    const at = await this.wheel();
    await this.page.mouse.move(...at(hue + 180, 40));
    await this.page.mouse.down();
    await this.page.mouse.move(...at(hue, sat), { steps: 12 });
    await this.page.mouse.up();
  }

  async firmwareFile(version, size) {
    const made = await this.page.evaluate(
      (given) => globalThis.lab.firmwareFile(...given).toBase64(),
      [version, size],
    );
    return Buffer.from(made, 'base64');
  }

  async chooseFile(buffer, name = 'glowsill-1.3.0.bin') {
    const chooser = this.page.waitForEvent('filechooser');
    await this.tap('Choose file');
    await (await chooser).setFiles({ name, mimeType: 'application/octet-stream', buffer });
  }
}

/** Every test fails on a console error, and on a request that leaves the app's origin. */
export const test = base.extend<{ app: Driver; complaints: string[] }>({
  complaints: [
    async ({ page, baseURL }, provide) => {
      const complaints: string[] = [];
      page.on('console', (message) => message.type() === 'error' && complaints.push(message.text()));
      page.on('pageerror', (error) => complaints.push(error.stack ?? error.message));
      page.on('request', (request) => {
        if (new URL(request.url()).origin !== baseURL) complaints.push(`Request to ${request.url()}`);
      });
      await provide(complaints);
      expect(complaints).toEqual([]);
    },
    { auto: true },
  ],
  app: ({ page }, provide) => provide(new Driver(page)),
});

export { expect };
