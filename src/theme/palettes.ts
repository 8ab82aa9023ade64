/** Fills that carry white text, the same in both themes. */
export const FILLS = { accent: '#2563eb', on: '#047857', danger: '#dc2626', text: '#ffffff' } as const;

export const SCRIM = '#000000';
export const SCRIM_OPACITY = 0.6;
export const FLOATING_SHADOW = '0 4px 12px rgba(0, 0, 0, 0.3)';

const dark = {
  page: '#111827',
  card: '#1f2937',
  inset: '#374151',
  outline: '#4b5563',
  divider: '#374151',
  text: '#ffffff',
  secondary: '#9ca3af',
  secondaryOnInset: '#d1d5db',
  onFill: FILLS.text,
  switchOff: '#6b7280',
  link: '#60a5fa',
  error: '#f87171',
  good: '#10b981',
  info: '#bfdbfe',
  infoGround: '#1e3a8a',
  warning: '#fbbf24',
  warningGround: '#422006',
  solar: '#fbbf24',
  adapter: '#3b82f6',
  lighting: '#f9a8d4',
};

export type Tone = keyof typeof dark;
export type Palette = Readonly<Record<Tone, string>>;

const light: Palette = {
  page: '#f9fafb',
  card: '#ffffff',
  inset: '#f3f4f6',
  outline: '#1e293b',
  divider: '#e5e7eb',
  text: '#111827',
  secondary: '#6b7280',
  secondaryOnInset: '#4b5563',
  onFill: FILLS.text,
  switchOff: '#6b7280',
  link: '#2563eb',
  error: '#dc2626',
  good: '#047857',
  info: '#1e40af',
  infoGround: '#eff6ff',
  warning: '#92400e',
  warningGround: '#fef3c7',
  solar: '#d97706',
  adapter: '#1e40af',
  lighting: '#ec4899',
};

export const PALETTES: Readonly<Record<'dark' | 'light', Palette>> = { dark, light };
