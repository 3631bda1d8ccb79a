import { defineConfig } from '@playwright/test';

import baseConfig from '@/playwright.config';

export default defineConfig({ ...baseConfig, testDir: 'scenes', use: { ...baseConfig.use, deviceScaleFactor: 1.5 } });
