/** Checks that a page passes axe-core, clips nothing and keeps its touch targets. */
import path from 'node:path';
import axe from 'axe-core';

export const LOOKS = {
  390: { width: 390, height: 780 },
  '320-spanish': { width: 320, height: 568, locale: 'es-MX' },
  '320-spanish-large-text': { width: 320, height: 568, textScale: 2, locale: 'es-MX' },
  '390-large-text-dark': { width: 390, height: 780, textScale: 2, colorScheme: 'dark' },
};

export const optionsFor = ({ textScale = 1, colorScheme, locale, ...viewport }) => ({
  viewport,
  colorScheme,
  locale,
  async beforeLoad(page) {
    const browser = await page.context().newCDPSession(page);
    await browser.send('Page.setFontSizes', { fontSizes: { standard: 16 * textScale } });
  },
});

/** Runs in the page. */
function layoutFaults(touchSize) {
  const faults = [];
  const scrollsSideways = (node) =>
    node && (getComputedStyle(node).overflowX === 'auto' || scrollsSideways(node.parentElement));
  for (const element of document.body.querySelectorAll('*')) {
    const box = element.getBoundingClientRect();
    if (!element.checkVisibility() || element.closest('[aria-hidden=true], .unseen') || !box.width)
      continue;
    const name = element.ariaLabel ?? element.textContent;
    if (
      element.matches('button, [role=button], [role=tab], [role=radio], input:not([type=file])')
    ) {
      const target = (element.closest('label') ?? element).getBoundingClientRect();
      if (Math.min(target.width, target.height) < touchSize - 0.5)
        faults.push(`small target: ${name}`);
    }
    if (![...element.childNodes].some((node) => node.nodeType === Node.TEXT_NODE)) continue;
    const offScreen = box.right > innerWidth + 1 && !scrollsSideways(element);
    const overflows = element.clientWidth > 0 && element.scrollWidth > element.clientWidth + 1;
    const squashed =
      element.matches('[dir]:not(textarea)') && element.scrollHeight > element.clientHeight + 4;
    if (offScreen || overflows || squashed) faults.push(`clipped: ${name}`);
  }
  return faults;
}

/** `inspect` adds a page's faults to `faults`. SCREENSHOTS=dir also saves a picture of it. */
export function inspector(look, touchSize) {
  const faults = [];
  async function inspect({ page }, state) {
    await page.evaluate(axe.source);
    const rules = { 'color-contrast-enhanced': { enabled: true } };
    const { violations } = await page.evaluate((options) => window.axe.run(options), { rules });
    const grave = violations.filter(({ impact }) => ['serious', 'critical'].includes(impact));
    const found = [
      ...grave.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
      ...(await page.evaluate(layoutFaults, touchSize)),
    ];
    faults.push(...found.map((fault) => `${state}: ${fault}`));
    const dir = process.env.SCREENSHOTS;
    if (dir) await page.screenshot({ path: path.join(dir, look, `${state}.png`) });
  }
  return { inspect, faults };
}
