import { defineConfig } from '@playwright/test';

import baseConfig from '@/playwright.config';

export default defineConfig({
  ...baseConfig,
  testDir: 'scenes',
  use: { ...baseConfig.use, deviceScaleFactor: 1.5 },
  projects: [
    { name: '393x852', use: { viewport: { width: 393, height: 852 } } },
    { name: '430x932', use: { viewport: { width: 430, height: 932 } } },
    { name: '360x640', use: { viewport: { width: 360, height: 640 } } },
    { name: '360x640-large-text', use: { viewport: { width: 360, height: 640 }, textScale: 1.3 } },
  ],
});
