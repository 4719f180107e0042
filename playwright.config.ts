import { defineConfig, type PlaywrightTestOptions } from '@playwright/test';
import { getPorts } from './dev/ports';
import { requireChromium } from './scripts/prerequisites';

const port = Number(process.env.PREVIEW_PORT ?? getPorts().expo);
const executablePath = requireChromium();
const PHONE = { width: 390, height: 844 };

// Each run writes to screenshots/<name>/. `large-text` doubles the font scale.
const SCREENSHOT_RUNS: Record<string, Partial<PlaywrightTestOptions>> = {
  light: {},
  dark: { colorScheme: 'dark' },
  narrow: { viewport: { width: 320, height: 640 } },
  landscape: { viewport: { width: 844, height: 390 } },
  tablet: { viewport: { width: 820, height: 1180 }, deviceScaleFactor: 1 },
  'large-text': {},
};

export default defineConfig({
  timeout: 120_000,
  expect: { timeout: 20_000 },
  workers: 2,
  forbidOnly: true,
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${port}`,
    locale: 'en-GB',
    viewport: PHONE,
    deviceScaleFactor: 2,
    hasTouch: true,
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath },
  },
  projects: [
    { name: 'browser', testDir: 'tests/browser' },
    {
      name: 'benchmark',
      testDir: 'benchmarks/screens',
      timeout: 600_000,
      // Hermes has no JIT compiler either.
      use: { launchOptions: { executablePath, args: ['--js-flags=--jitless'] } },
    },
    ...Object.entries(SCREENSHOT_RUNS).map(([name, use]) => ({
      name: `screenshots-${name}`,
      testDir: 'tests/screenshots',
      use,
    })),
    ...Object.entries({ es: 'es-ES', pt: 'pt-BR' }).map(([language, locale]) => ({
      name: `screenshots-${language}`,
      testDir: 'tests/languages',
      fullyParallel: true,
      use: { ...SCREENSHOT_RUNS.narrow, locale },
    })),
  ],
  webServer: {
    command: `expo export --platform web && expo serve --port ${port}`,
    cwd: 'dev',
    port,
    timeout: 600_000,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  },
});
