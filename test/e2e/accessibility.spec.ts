import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from './support/fixtures';
import { listTours, runTour } from './support/tour';

for (const tour of listTours()) {
  test(`${tour.name} has no serious or critical accessibility finding in either theme`, async ({
    page,
  }) => {
    test.slow();
    const findings: string[] = [];

    // An empty `theme` follows the emulated color scheme, so one walk covers both themes.
    await runTour(page, tour, { language: 'pt-BR', theme: '' }, async stateName => {
      for (const colorScheme of ['dark', 'light'] as const) {
        await page.emulateMedia({ colorScheme });
        const { violations } = await new AxeBuilder({ page })
          .setLegacyMode()
          .options({ resultTypes: ['violations'], iframes: false })
          .analyze();
        for (const { id, impact, nodes } of violations) {
          if (impact === 'serious' || impact === 'critical') {
            findings.push(
              `${stateName} (${colorScheme}): ${id}: ${nodes[0].html} ${nodes[0].failureSummary}`,
            );
          }
        }
      }
    });

    expect(findings).toEqual([]);
  });
}
