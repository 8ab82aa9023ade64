import type { LightEntry } from '../domain/entry';
import { CONNECTION_LABELS, describePower } from '../domain/labels';
import { Row, type RowProps } from './Row';
import { Swatch } from './window/Swatch';

type Props = Omit<RowProps, 'title'> & Readonly<{ entry: LightEntry }>;

export function LightRow({ entry, ...row }: Props) {
  return (
    <Row
      title={entry.light.name}
      detail={`${describePower(entry)} · ${CONNECTION_LABELS[entry.connection]}`}
      leading={<Swatch entry={entry} size={44} />}
      {...row}
    />
  );
}
