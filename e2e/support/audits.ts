import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

/** Lists axe's serious and critical violations of `rules`, or of every rule, one line a node. */
export async function listViolations(page: Page, rules?: string[]): Promise<string[]> {
  // Legacy mode runs inside the page; the default opens a second page for each analysis.
  const builder = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
  if (rules) builder.withRules(rules);
  // react-native-actionsheet offers no way to name the Modal that it renders.
  if (await page.getByTestId('action-sheet').isVisible()) builder.disableRules('aria-dialog-name');

  const { violations } = await builder.analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.failureSummary} ${node.html}`));
}
