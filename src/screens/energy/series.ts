import { totalMinutes, type HourSlot } from '../../domain/history';

export const SERIES = [
  { label: 'Solar', tone: 'solar', field: 'solarMin' },
  { label: 'Adapter', tone: 'adapter', field: 'adapterMin' },
  { label: 'Lighting', tone: 'lighting', field: 'lightMin' },
] as const;

export const describeHour = (hour: number): string => `${String(hour).padStart(2, '0')}:00`;

export function describeSlot({ hour, readings }: HourSlot): string {
  const totals = totalMinutes(readings);
  const minutes = SERIES.map(({ label, field }) => `${label.toLowerCase()} ${totals[field]} min`);
  return [describeHour(hour), ...(readings.length > 0 ? minutes : ['no data'])].join(', ');
}
