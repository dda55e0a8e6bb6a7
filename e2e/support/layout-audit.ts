import type { Page } from '@playwright/test';

import { resources } from '@/locales/resources';

/** react-native-web marks each Text with `dir="auto"`. */
const TEXT_SELECTOR = '[dir=auto]';
/** Holds study material, which can have any word and differs from run to run. */
const ANNOTATED_TEXT_SELECTOR = '[role=group][dir=ltr]';

/**
 * Lists the text and controls that cross the edge of the viewport or of a box drawn around them.
 * Content may extend beyond a scroll view along the axis on which it scrolls.
 */
function listOverflows(page: Page): Promise<string[]> {
  return page.evaluate((textSelector) => {
    const TOLERANCE = 1;
    const AXES = [
      { start: 'left', end: 'right', overflow: 'overflowX' },
      { start: 'top', end: 'bottom', overflow: 'overflowY' },
    ] as const;
    type Axis = (typeof AXES)[number];

    function isOutside(content: DOMRect, box: DOMRect, { start, end }: Axis): boolean {
      return content[start] < box[start] - TOLERANCE || content[end] > box[end] + TOLERANCE;
    }

    function crossesBoundary(content: DOMRect, element: Element | null, axis: Axis): boolean {
      if (!element) return isOutside(content, new DOMRect(0, 0, innerWidth, innerHeight), axis);
      const style = getComputedStyle(element);
      const box = element.getBoundingClientRect();
      if (style[axis.overflow] === 'auto') return crossesBoundary(box, element.parentElement, axis);
      const isBoundary =
        style.display !== 'inline' &&
        (style[axis.overflow] === 'hidden' ||
          style.backgroundColor !== 'rgba(0, 0, 0, 0)' ||
          element.matches('button'));
      return (
        (isBoundary && isOutside(content, box, axis)) ||
        crossesBoundary(content, element.parentElement, axis)
      );
    }

    return [...document.querySelectorAll(`${textSelector}, button, input, textarea, [role=img]`)]
      .filter((element) => {
        if (!element.checkVisibility({ opacityProperty: true })) return false;
        const box = element.getBoundingClientRect();
        return (
          box.width > 0 && AXES.some((axis) => crossesBoundary(box, element.parentElement, axis))
        );
      })
      .map((element) => element.ariaLabel ?? element.textContent ?? element.tagName);
  }, TEXT_SELECTOR);
}

/** Lists the texts that end in an ellipsis. */
function listTruncatedTexts(page: Page): Promise<string[]> {
  return page.locator(TEXT_SELECTOR).evaluateAll((elements) =>
    elements
      .filter((element) => {
        const { textOverflow, fontSize } = getComputedStyle(element);
        const hidesLine = element.scrollHeight - element.clientHeight > parseFloat(fontSize) / 2;
        return (
          textOverflow === 'ellipsis' && (hidesLine || element.scrollWidth > element.clientWidth)
        );
      })
      .map((element) => element.textContent ?? ''),
  );
}

/** Lists the words that break across two lines, in the scripts that break only between words. */
function listBrokenWords(page: Page): Promise<string[]> {
  return page
    .locator(`${TEXT_SELECTOR}:not(${ANNOTATED_TEXT_SELECTOR} *)`)
    .evaluateAll((elements) => {
      const WORD = /[\p{Script=Latin}\p{Script=Cyrillic}\p{Script=Arabic}]{2,}/gu;
      const EMAIL = /\S+@\S+/g;
      const blankOut = (text: string) => ' '.repeat(text.length);
      const range = document.createRange();
      const nodes = elements.flatMap((element) => [...element.childNodes]);
      return nodes.flatMap((node) =>
        [...(node.nodeValue ?? '').replace(EMAIL, blankOut).matchAll(WORD)].flatMap(
          ({ 0: word, index }) => {
            range.setStart(node, index);
            range.setEnd(node, index + word.length);
            const lineTops = new Set([...range.getClientRects()].map(({ top }) => top));
            return lineTops.size > 1 ? [word] : [];
          },
        ),
      );
    });
}

/**
 * Lists what does not fit on the screen, one line each. Text that a user wrote, such as a long
 * name, may be truncated or broken; an interface string of `language` may not.
 */
export async function listLayoutProblems(page: Page, language: string): Promise<string[]> {
  const interfaceStrings = JSON.stringify(resources[language as keyof typeof resources]);
  const isInterfaceText = (text: string) => interfaceStrings.includes(text);
  const [overflows, truncatedTexts, brokenWords] = await Promise.all([
    listOverflows(page),
    listTruncatedTexts(page),
    listBrokenWords(page),
  ]);
  return [
    ...overflows.map((text) => `overflows: ${text}`),
    ...truncatedTexts.filter(isInterfaceText).map((text) => `truncated: ${text}`),
    ...brokenWords.filter(isInterfaceText).map((word) => `broken word: ${word}`),
  ];
}
