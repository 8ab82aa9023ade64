import { Icon } from './Icon';
import { Row, type RowProps } from './Row';

/** A row that leads somewhere. */
export function LinkRow(row: RowProps) {
  return <Row {...row} trailing={<Icon name="chevron-forward" size={18} tone="secondary" />} />;
}
