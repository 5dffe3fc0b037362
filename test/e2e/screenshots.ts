import { test } from '@playwright/test';

import { ALL_SCENARIOS, MAIN_SCENARIOS } from './scenarios';

const ANIMATION_DURATION_MS = 900;

const DEVICES = [
  {
    name: 'phone',
    width: 390,
    height: 844,
    insets: { top: 47, bottom: 34 },
    scenarios: ALL_SCENARIOS,
  },
  {
    name: 'small',
    width: 320,
    height: 568,
    insets: { top: 20, bottom: 0 },
    scenarios: MAIN_SCENARIOS,
  },
  {
    name: 'tablet',
    width: 820,
    height: 1180,
    insets: { top: 24, bottom: 20 },
    scenarios: MAIN_SCENARIOS,
  },
];

for (const { name: deviceName, width, height, insets, scenarios } of DEVICES) {
  for (const runScenario of scenarios) {
    test(`${deviceName}: ${runScenario.name}`, async ({ page }) => {
      await page.setViewportSize({ width, height });
      const session = await page.context().newCDPSession(page);
      await session.send('Emulation.setSafeAreaInsetsOverride', { insets });

      await runScenario(page, async (stateName) => {
        await page.waitForTimeout(ANIMATION_DURATION_MS);
        for (const colorScheme of ['dark', 'light']) {
          await page.emulateMedia({ colorScheme });
          await page.waitForTimeout(200);
          await page.screenshot({
            path: `screenshots/${deviceName}/${stateName}.${colorScheme}.png`,
          });
        }
      });
    });
  }
}
