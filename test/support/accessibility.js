import axe from 'axe-core';

/** What axe finds seriously wrong with a page, each as its rule and the first element that breaks it. */
export async function accessibilityFaults(page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() => globalThis.axe.run({ resultTypes: ['violations'] }));
  return violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
}

/** Whatever on a page can be tapped or typed in, and is too small for a thumb. */
export const smallTargets = (page) =>
  page.locator('a, button, input, textarea, [tabindex="0"]').evaluateAll((targets) =>
    targets
      .filter((target) => target.checkVisibility() && !target.closest('[aria-hidden=true]'))
      .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < 44)
      .map((target) => `${target.offsetWidth} × ${target.offsetHeight} px: ${target.ariaLabel ?? target.textContent}`),
  );
