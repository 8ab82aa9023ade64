import { defineConfig } from '@playwright/test';
import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const PORT = 8791;

const onPath = (name: string) =>
  (process.env.PATH ?? '').split(delimiter).map((folder) => join(folder, name));
const chromium =
  process.env.CHROMIUM ?? ['chromium', 'chromium-browser', 'google-chrome'].flatMap(onPath).find(existsSync);
if (!chromium) throw new Error('Chromium is not on the PATH. Install it, or set CHROMIUM to its executable.');

export default defineConfig({
  // Only guards against hanging: no test is timed.
  timeout: 240_000,
  expect: { timeout: 30_000 },
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${PORT}`,
    viewport: { width: 390, height: 844 },
    colorScheme: 'dark',
    timezoneId: 'UTC',
    actionTimeout: 30_000,
    launchOptions: { executablePath: chromium },
  },
  webServer: { command: `sirv dev/dist --port ${PORT} --quiet`, port: PORT },
  projects: [
    { name: 'tests', testDir: 'test/browser' },
    { name: 'bench', testDir: 'test/bench', testMatch: '*.bench.ts', timeout: 900_000 },
    { name: 'pictures', testDir: 'test/pictures', testMatch: '*.make.ts', timeout: 600_000 },
  ],
});
