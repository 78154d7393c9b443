import AxeBuilder from '@axe-core/playwright';

import type { Phone } from './phone';

const EXPOSED = ':visible:not([aria-hidden="true"], [aria-hidden="true"] *)';

export async function listSeriousViolations({ page }: Phone, ruleIds?: string[]) {
  const builder = new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    // These two rules concern keyboard focus in a browser, which a phone does not have.
    .disableRules(['aria-hidden-focus', 'scrollable-region-focusable'])
    .setLegacyMode();
  if (ruleIds) builder.withRules(ruleIds);
  const { violations } = await builder.analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 300)}`));
}

function listExposedElements({ page }: Phone, selector: string) {
  return page
    .locator(selector + EXPOSED)
    .evaluateAll((elements) => elements.map((element) => element.outerHTML.slice(0, 300)));
}

/** axe requires a label of each control that has a role, but overlooks those without one. */
export function listControlsWithoutRole(phone: Phone) {
  return listExposedElements(phone, 'div[tabindex="0"]:not([role])');
}

/** A drawing must be hidden from screen readers, or be inside a labelled element. */
export function listDrawingsWithoutText(phone: Phone) {
  return listExposedElements(phone, 'svg:not([aria-label], [aria-label] *)');
}
