import { expect } from '@playwright/test';
import axe from 'axe-core';
import { resolveProjectPath } from '../../dev/server/paths.js';

// Longer than any entrance animation: axe would measure the contrast of a half-faded panel.
const ANIMATION_MS = 250;

async function listSeriousViolations(page) {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() => window.axe.run({ resultTypes: ['violations'] }));
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
}

/** Asserts that axe finds nothing serious. With WRITE_SCREENSHOTS set, also saves screenshots/`name`.png. */
export async function inspectPage(page, name, screenshotOptions) {
  await page.waitForTimeout(ANIMATION_MS);
  if (process.env.WRITE_SCREENSHOTS) {
    await page.screenshot({ path: resolveProjectPath(`screenshots/${name}.png`), ...screenshotOptions });
  }
  expect.soft(await listSeriousViolations(page), `axe violations on ${name}`).toEqual([]);
}
