const { defineConfig } = require('@playwright/test');

const executablePath = require('./scripts/chromium-path');

const port = Number(process.env.E2E_PORT ?? 8765);

module.exports = defineConfig({
  testDir: 'e2e',
  // Video and speech run in real time, so parallel tests would starve each other.
  workers: 1,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    viewport: { width: 390, height: 844 },
    actionTimeout: 20_000,
    launchOptions: { executablePath },
  },
  webServer: { command: `npx sirv dist --host 127.0.0.1 --port ${port} --quiet`, port },
});
