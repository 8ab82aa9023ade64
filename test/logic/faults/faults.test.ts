import * as fc from 'fast-check';
import { toRgb } from '../../../src/domain/colour';
import { startApp } from '../../support/app';
import { anyEvent, play } from './events';
import { Referee } from './Referee';

const numRuns = Number(process.env.FAULT_RUNS ?? 100);
const seed = Number(process.env.FAULT_SEED ?? 1);

async function survives(lights, os, maxLinks, events) {
  const app = await startApp({ lights, os, settle: false });
  app.violations = [];
  app.referees = Object.fromEntries(
    app.ids.map((id, index) => [id, new Referee(app.street.lights[index], app)]),
  );
  app.lab.setPhone({ maxLinks });
  app.street.subscribe(() => {
    if (app.street.lights.filter(({ connected }) => connected).length > 6)
      app.violations.push('over six links');
    if (app.radio.dials.size > 1) app.violations.push('two connects at once');
  });
  await app.clock.advance(3_000);

  for (const event of events) await play(app, event);

  app.lab.setPhone({ bluetoothOn: true });
  app.serials.forEach((_, index) => app.setLight(index, { inRange: true, refusing: false, delayMs: 0 }));
  await play(app, ['demo', false]);
  const realOf = ({ light }) => app.street.light(light.serial).memory.lamp;
  const shownOf = ({ reported: { hue, sat, ...rest } }) => ({ ...rest, rgb: toRgb({ hue, sat }) });
  // The app may have had to work a hue out from RGB, which is exact only to a step or two.
  const agrees = (entry) => {
    const [{ rgb, ...shown }, real] = [shownOf(entry), realOf(entry)];
    return (
      rgb.every((value, index) => Math.abs(value - real.rgb[index]) <= 2) &&
      Object.keys(shown).every((field) => shown[field] === real[field])
    );
  };
  await app.settle();
  await app.clock.until(() => app.entries().every(agrees), 45_000);

  expect(app.violations).toEqual([]);
  for (const referee of Object.values(app.referees)) referee.finish();
  for (const { mode, lightIds } of app.state.groups) {
    const members = lightIds.map((id) => realOf(app.state.lights[id]));
    expect(members.map(({ phaseOffset }) => phaseOffset)).toEqual(
      members.map((_, index) => (mode === 'flow' ? Math.floor((index * 1000) / members.length) : 0)),
    );
    expect(new Set(members.map((member) => member.seed)).size).toBe(mode === 'flow' ? 1 : members.length);
  }
  await app.clock.finish(app.model.close());
  expect([
    app.radio.links.size,
    app.radio.dials.size,
    app.radio.scanner.mode,
    app.appClock.timerCount(),
  ]).toEqual([0, 0, null, 0]);
}

test(
  'once faults stop, every edit is accounted for, the app agrees with the lights, and nothing leaks',
  () =>
    fc.assert(
      fc.asyncProperty(
        fc.constantFrom(2, 4, 8),
        fc.constantFrom('android', 'ios'),
        fc.constantFrom(7, 3),
        fc.array(anyEvent, { maxLength: 50, size: 'max' }),
        survives,
      ),
      { seed, numRuns },
    ),
  numRuns * 2_000,
);
