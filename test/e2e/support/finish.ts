import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

const CONTROLS =
  'button, a, input, textarea, [role=button], [role=tab], [role=radio], [role=checkbox], [role=switch]';

export async function seriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

/** The controls on show that are under 44 by 44, or that Tab passes by. */
export const awkwardControls = (page: Page) =>
  page
    .locator(CONTROLS)
    .filter({ visible: true })
    .evaluateAll((controls: HTMLElement[]) =>
      controls.flatMap((control) => {
        const {
          offsetWidth: width,
          offsetHeight: height,
          ariaLabel,
          innerText,
          tabIndex,
          ariaDisabled,
        } = control;
        const name = ariaLabel ?? innerText;
        if (width < 44 || height < 44) return `${name}: ${width} by ${height}`;
        return tabIndex < 0 && !ariaDisabled ? `${name}: out of the keyboard's reach` : [];
      }),
    );

/** Enlarges the text alone, as a phone's setting does, and gives what is then cut off or broken mid-word. */
export const textLostWhenEnlarged = (page: Page, scale: number) =>
  page.getByRole('main').evaluate((main, scale) => {
    const texts = [...main.querySelectorAll<HTMLElement>('[dir=auto]')].filter(
      (text) => !text.closest('[aria-hidden=true]'),
    );
    const enlarge = (size: string) => (size === 'normal' ? size : `calc(${size} * ${scale})`);
    const sizes = texts
      .map((text) => getComputedStyle(text))
      .map(({ fontSize, lineHeight }) => ({ fontSize: enlarge(fontSize), lineHeight: enlarge(lineHeight) }));
    texts.forEach((text, index) => Object.assign(text.style, sizes[index]));
    return texts
      .filter((text) => {
        const oneWord = /^[\w₹,%]+$/.test(text.innerText);
        if (oneWord && text.offsetHeight >= 1.9 * parseFloat(getComputedStyle(text).lineHeight)) return true;
        let frame = text.parentElement;
        while (frame !== main && getComputedStyle(frame).overflowX === 'visible') frame = frame.parentElement;
        if (/auto|scroll/.test(getComputedStyle(frame).overflowX)) return false;
        const [inner, outer] = [text.getBoundingClientRect(), frame.getBoundingClientRect()];
        return inner.left < outer.left - 1 || inner.right > outer.right + 1;
      })
      .map((text) => text.innerText);
  }, scale);
