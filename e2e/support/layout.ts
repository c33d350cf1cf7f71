import type { Page } from '@playwright/test';

/** What a thumb or an eye would trip over on the page: one line a fault. */
export function layoutFaults(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const TOUCH = 44;
    const CONTROLS = '[role=button], [role=tab], [role=radio], [role=checkbox], [role=switch]';
    const shown = (selector: string): HTMLElement[] =>
      [...document.querySelectorAll<HTMLElement>(selector)].filter((element) =>
        element.checkVisibility(),
      );
    const nameOf = (element: HTMLElement): string => element.ariaLabel ?? element.innerText;

    function scrollsSideways(element: HTMLElement | null): boolean {
      if (!element) return false;
      return (
        getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement)
      );
    }

    function splitsAWord(element: HTMLElement): boolean {
      const range = document.createRange();
      return [...element.childNodes].some(
        (node) =>
          node instanceof Text &&
          [...node.data.matchAll(/\p{L}{2,20}/gu)].some(({ 0: word, index }) => {
            range.setStart(node, index);
            range.setEnd(node, index + word.length);
            return new Set([...range.getClientRects()].map(({ top }) => top)).size > 1;
          }),
      );
    }

    const faults: string[] = [];
    for (const element of shown(`[dir=auto], ${CONTROLS}`)) {
      const { left, right } = element.getBoundingClientRect();
      if ((left < -1 || right > innerWidth + 1) && !scrollsSideways(element))
        faults.push(`off the screen: ${nameOf(element)}`);
      // A web address has no spaces to break at.
      if (splitsAWord(element) && !/^https?:\S+$/.test(element.innerText))
        faults.push(`split in mid-word: ${nameOf(element)}`);
    }
    for (const control of shown(CONTROLS)) {
      // Seven days share a line, so on the narrowest phones only their height can be a thumb's.
      const narrowest = control.parentElement?.childElementCount === 7 ? TOUCH * 0.75 : TOUCH;
      if (control.offsetHeight < TOUCH || control.offsetWidth < narrowest)
        faults.push(`too small to press: ${nameOf(control)}`);
    }
    const raw = /\{\{\w+}}|\b[a-z]+(\.[a-z]\w+){2,}\b|undefined|NaN/.exec(document.body.innerText);
    return raw ? [...faults, `not words: ${raw[0]}`] : faults;
  });
}
