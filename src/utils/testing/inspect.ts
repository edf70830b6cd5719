import axe from 'axe-core';

import { textFaults } from './textFaults';
import type { Visitor } from './visitor';

/** The smallest phone, with 12-hour times, and three names of 24 characters to put on it. */
export const SMALL_PHONE = {
  viewport: { width: 320, height: 568 },
  locale: 'en-US',
  reducedMotion: 'reduce',
} as const;
export const LONG_NAMES = ['Grandmother’s Lake House', 'W'.repeat(24), 'Partner’s flat in London'] as const;

// As text, so that no compiler adds helpers that the page lacks.
const BOX_FAULTS = `(() => {
  const visible = (selector) => [...document.querySelectorAll(selector)].filter((each) => each.checkVisibility());
  const nameOf = (element) => element.getAttribute('aria-label') ?? element.textContent.trim();
  const controls = visible('input, button, [role=radio], [role=checkbox], [role=switch]')
    .filter((element) => !element.closest('[aria-hidden=true]'));
  const leastWidth = ({ dataset }) => (/^(day|swap|preview)-\\d/.test(dataset.testid) ? 40 : 48);
  const scrollsSideways = (element) =>
    element !== null && (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));
  const sticksOut = (element) => {
    const { left, right } = element.getBoundingClientRect();
    return (left < 0 || right > innerWidth + 0.5) && !scrollsSideways(element);
  };
  return [
    ...controls.filter((each) => each.offsetWidth < leastWidth(each) || each.offsetHeight < 48)
      .map((control) => 'too small: ' + nameOf(control)),
    ...[...controls, ...visible('[dir], [dir] span')].filter(sticksOut).map((each) => 'cut off: ' + nameOf(each)),
  ];
})()`;

const AXE_FAULTS = `axe.run().then(({ violations }) => violations
  .filter(({ impact }) => impact === 'serious' || impact === 'critical')
  .flatMap(({ id, nodes }) => nodes.slice(0, 3).map(({ html, failureSummary }) => [id, html.slice(0, 200), failureSummary].join(' '))))`;

async function faultsAt(user: Visitor, testID: string, script: string) {
  await user.find(testID).filter({ visible: true }).first().waitFor();
  return (await user.page.evaluate<string[]>(script)).map((fault) => `at ${testID}: ${fault}`);
}

/** Once the element is there: what is too small or cut off, and words that are broken or lie on others. */
export const layoutFaults = (user: Visitor, testID: string) =>
  faultsAt(user, testID, `[...${BOX_FAULTS}, ...${textFaults(LONG_NAMES)}]`);

/** The same, and all that axe-core finds serious. */
export async function accessFaults(user: Visitor, testID: string): Promise<string[]> {
  const faults = await layoutFaults(user, testID);
  if (!(await user.page.evaluate('"axe" in window'))) await user.page.addScriptTag({ content: axe.source });
  return [...faults, ...(await faultsAt(user, testID, AXE_FAULTS))];
}
