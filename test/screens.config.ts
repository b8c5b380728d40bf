import { defineConfig } from '@playwright/test';
import browserTests from './playwright.config';

// A few pictures: SCREENS=Home,Fees npm run screens -- -g owner-360-light-en
export default defineConfig({ ...browserTests, testDir: 'screens', timeout: 600_000 });
