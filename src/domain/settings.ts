export const THEME_CHOICES = ['system', 'light', 'dark'] as const;

export type ThemeChoice = (typeof THEME_CHOICES)[number];

export type AppSettings = Readonly<{ demoMode: boolean; onboarded: boolean; theme: ThemeChoice }>;

export const FRESH_SETTINGS: AppSettings = { demoMode: false, onboarded: false, theme: 'system' };
