import { fromRgb, sameRgb, toRgb, type Rgb } from '../../domain/colour';
import type { Edit } from '../../domain/edits';
import type { LightSettings } from '../../domain/light';
import type { StateReport, StateWrite } from '../transport/LightTransport';

/** RGB to hue loses detail, so the hue that the user chose stays while the RGB agrees with it. */
export function toSettings(
  { rgb, changeCounter: _, ...report }: StateReport,
  known?: LightSettings,
): LightSettings {
  const { hue, sat } = known && sameRgb(toRgb(known), rgb) ? known : fromRgb(rgb);
  return { ...report, hue, sat };
}

/** The full state, in which power and colour are the light's own unless the edit touched them. */
export function toWrite(reported: LightSettings, reportedRgb: Rgb, edit: Edit): StateWrite {
  const { hue, sat, on, ...rest } = { ...reported, ...edit };
  return {
    ...rest,
    rgb: edit.hue === undefined && edit.sat === undefined ? reportedRgb : toRgb({ hue, sat }),
    power: edit.on === undefined ? 'keep' : on ? 'on' : 'off',
  };
}
