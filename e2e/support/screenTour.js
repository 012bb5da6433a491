import { expect, test } from './fixtures.js';
import { inspectPage } from './inspectPage.js';

const DISPLAYS = [
  { name: 'standard', viewport: { width: 390, height: 844 } },
  { name: 'small', viewport: { width: 320, height: 568 } },
  { name: 'small-large-text', viewport: { width: 320, height: 568 }, hasLargestText: true },
];

/** Runs in the page. Lists text that leaves the screen sideways, and targets too small for a glove. */
function listLayoutFaults() {
  const MIN_TARGET_SIZE = 47.5;
  const isShown = (element) =>
    !element.closest('[aria-hidden="true"]') && element.getClientRects().length > 0;
  const describeElement = (element) => element.getAttribute('aria-label') ?? element.textContent.slice(0, 40);
  const selectShown = (selector) => [...document.querySelectorAll(selector)].filter(isShown);

  const clippedTexts = selectShown('[dir="auto"]').filter((element) => {
    const { left, right } = element.getBoundingClientRect();
    return left < 0 || right > window.innerWidth;
  });
  const smallTargets = selectShown(
    'button, input, textarea, [role="radio"], [role="tab"], [role="checkbox"]',
  ).filter((element) => {
    const { width, height } = element.getBoundingClientRect();
    return Math.min(width, height) < MIN_TARGET_SIZE;
  });
  return [
    ...clippedTexts.map((element) => `Clipped: ${describeElement(element)}`),
    ...smallTargets.map((element) => `Small target: ${describeElement(element)}`),
  ];
}

/**
 * Defines one test per display. `visitScreens({ phone, inspectScreen, server, pages })` walks through screens and
 * calls `inspectScreen(screenName)` on each, which checks its layout and accessibility.
 */
export function defineScreenTour(title, accountName, visitScreens) {
  for (const { name, viewport, hasLargestText } of DISPLAYS) {
    test(`${title} on a ${name} display`, async ({ openPhone, server, pages }) => {
      const phone = await openPhone(accountName, {
        viewport,
        deviceScaleFactor: process.env.WRITE_SCREENSHOTS ? 2 : 1,
      });
      if (hasLargestText) {
        await phone.tapButton(/^Profile/);
        await phone.getRadio('Largest').click();
        await phone.tapButton('Back');
      }
      async function inspectScreen(screenName) {
        await inspectPage(phone.page, `phone/${name}/${screenName}`);
        expect.soft(await phone.page.evaluate(listLayoutFaults), `layout of ${screenName}`).toEqual([]);
      }
      await visitScreens({ phone, inspectScreen, server, pages });
    });
  }
}
