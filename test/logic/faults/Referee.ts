import assert from 'node:assert/strict';
import { toRgb } from '../../../src/domain/colour';

const FIELDS = ['on', 'rgb', 'brightness', 'effect', 'summerMode'];

/**
 * The model of one light. It hears what the user asked for and what arrived over the air, and knows
 * nothing of how the app gets from one to the other.
 */
export class Referee {
  /** By field: the edits that may still arrive, oldest first. The last is `owed` until it has. */
  private readonly asked = Object.fromEntries(FIELDS.map((field) => [field, []]));
  private readonly expected = {};
  private pacedWrites: number[] = [];

  constructor(
    private readonly light,
    private readonly app,
  ) {
    for (const field of FIELDS) this.expected[field] = String(light.memory.lamp[field]);
    const writeState = light.writeState.bind(light);
    light.writeState = (write) => {
      writeState(write);
      try {
        this.judge(write);
      } catch (error) {
        // Thrown from here, it would reach the app as the light's refusal.
        app.violations.push(error.message);
      }
    };
  }

  ask({ hue, sat, ...edit }) {
    const fields = hue === undefined ? edit : { ...edit, rgb: toRgb({ hue, sat }) };
    for (const [field, value] of Object.entries(fields))
      this.asked[field].push({ value: String(value), owed: true });
  }

  /** Discarded or lapsed: it need not arrive, though one already in the air still may. */
  excuse(fields = FIELDS) {
    for (const field of fields) for (const edit of this.asked[field]) edit.owed = false;
  }

  /** Another phone, or the light itself. */
  changed(field, value) {
    this.expected[field] = String(value);
  }

  /** Pacing does not apply on the way to the background. */
  restartPacing() {
    this.pacedWrites = [];
  }

  finish() {
    for (const field of FIELDS) {
      assert.ok(!this.asked[field].at(-1)?.owed, `the last edit of ${field} never arrived`);
      assert.equal(
        String(this.light.memory.lamp[field]),
        this.expected[field],
        `${field} is not its last value`,
      );
    }
  }

  private judge(write) {
    if (write.summerMode && this.expected.summerMode === 'false') this.changed('on', this.light.memory.dark);
    for (const field of FIELDS) {
      if (field === 'on' && write.power === 'keep') continue;
      const value = String(field === 'on' ? write.power === 'on' : write[field]);
      const edits = this.asked[field];
      const first = edits.findIndex((edit) => edit.value === value);
      assert.ok(
        first >= 0 || (field !== 'on' && value === this.expected[field]),
        `${field} was overwritten with ${value}`,
      );
      // A full write repeats the untouched fields, so only a change proves that older edits are past.
      if (first > 0 && value !== this.expected[field]) edits.splice(0, first);
      if (edits.at(-1)?.value === value) edits.at(-1).owed = false;
      this.changed(field, value);
    }

    if (!this.app.phone.isForeground()) return;
    const now = this.app.clock.now();
    this.pacedWrites = [...this.pacedWrites.filter((time) => now - time <= 1_000), now];
    assert.ok(this.pacedWrites.length <= 10, 'over ten writes in a second');
  }
}
