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

/**
 * Lists the text and controls that cross the side of the viewport or of a box drawn around them.
 * Content may extend beyond a horizontal scroll view.
 */
export function listHorizontalOverflows(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const TOLERANCE = 1;

    function crossesBoundary(content: DOMRect, element: Element | null): boolean {
      if (!element) return content.left < -TOLERANCE || content.right > innerWidth + TOLERANCE;
      const style = getComputedStyle(element);
      const box = element.getBoundingClientRect();
      if (style.overflowX === 'auto') {
        return crossesBoundary(box, element.parentElement);
      }
      const isBoundary =
        style.display !== 'inline' &&
        (style.overflowX === 'hidden' ||
          style.backgroundColor !== 'rgba(0, 0, 0, 0)' ||
          element.matches('button'));
      const isOutside =
        content.left < box.left - TOLERANCE || content.right > box.right + TOLERANCE;
      return (isBoundary && isOutside) || crossesBoundary(content, element.parentElement);
    }

    // react-native-web marks each Text with `dir="auto"`.
    const elements = document.querySelectorAll('[dir=auto], button, input, textarea, [role=img]');
    return [...elements]
      .filter((element) => {
        if (!element.checkVisibility({ opacityProperty: true })) return false;
        const box = element.getBoundingClientRect();
        return box.width > 0 && crossesBoundary(box, element.parentElement);
      })
      .map((element) => element.ariaLabel ?? element.textContent ?? element.tagName);
  });
}
