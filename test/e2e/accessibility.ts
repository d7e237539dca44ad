import type { Page } from '@playwright/test';
import axe, { type RunOptions } from 'axe-core';
import { expect, test } from './support/fixtures';
import { listTours, runTour } from './support/tour';

async function listSeriousFindings(page: Page, colorScheme: 'light' | 'dark', options: RunOptions) {
  await page.emulateMedia({ colorScheme });
  if (await page.evaluate(() => !('axe' in window))) {
    await page.addScriptTag({ content: axe.source });
  }
  const findings = await page.evaluate(async runOptions => {
    // The page learns of the color scheme on its next frame.
    await new Promise(requestAnimationFrame);
    const { violations } = await window.axe.run({
      ...runOptions,
      resultTypes: ['violations'],
      iframes: false,
      selectors: false,
    });
    return violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .map(({ id, nodes }) => `${id}: ${nodes[0].html} ${nodes[0].failureSummary}`);
  }, options);
  return findings.map(finding => `${colorScheme}: ${finding}`);
}

for (const tour of listTours()) {
  test(`${tour.name} has no serious or critical accessibility finding in either theme`, async ({
    page,
  }) => {
    test.slow();

    // An empty `theme` follows the emulated color scheme, so one walk covers both themes.
    await runTour(page, tour, { language: 'pt-BR', theme: '' }, async stateName => {
      // The themes differ only in their colors.
      const darkFindings = await listSeriousFindings(page, 'dark', { runOnly: ['color-contrast'] });
      const lightFindings = await listSeriousFindings(page, 'light', {});

      expect.soft([...darkFindings, ...lightFindings], stateName).toEqual([]);
    });
  });
}
