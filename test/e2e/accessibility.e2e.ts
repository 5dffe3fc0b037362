import AxeBuilder from '@axe-core/playwright';
import { expect, test } from '@playwright/test';

import { collectProblems } from './previewActions';
import { ALL_SCENARIOS } from './scenarios';

const ANIMATION_DURATION_MS = 500;

async function findSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
}

for (const runScenario of ALL_SCENARIOS) {
  test(`${runScenario.name} has no serious violation and logs no warning`, async ({ page }) => {
    const problems = collectProblems(page);

    await runScenario(page, async (stateName) => {
      await page.waitForTimeout(ANIMATION_DURATION_MS);
      expect.soft(await findSeriousViolations(page), stateName).toEqual([]);
    });

    expect(problems).toEqual([]);
  });
}
