import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { DEMO_ORG_CODE, DEMO_PASSWORD } from '../../dev/seed/testLogins';

const SMALL_VIEWPORT = { width: 320, height: 640 };
const DEFAULT_VIEWPORT = { width: 390, height: 844 };
const VARIANTS = [
  [SMALL_VIEWPORT, 'dark'],
  [SMALL_VIEWPORT, 'light'],
  [DEFAULT_VIEWPORT, 'dark'],
  [DEFAULT_VIEWPORT, 'light'],
];

export function buildDemoAccount(username) {
  return { orgCode: DEMO_ORG_CODE, identifier: username, password: DEMO_PASSWORD };
}

async function expectNoSeriousViolations(page, name) {
  // A phone scrolls by touch, so a scroll view needs no keyboard focus.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .include('.preview-phone')
    .disableRules('scrollable-region-focusable')
    .analyze();
  const seriousViolations = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect
    .soft(
      seriousViolations.map(({ id, nodes }) => `${id}: ${nodes[0].failureSummary} ${nodes[0].html}`),
      name,
    )
    .toEqual([]);
}

/** Writes screenshots/<width>-<scheme>/<name>.png for each variant, and checks accessibility. */
export async function captureScreen({ page }, name, { isLoading = false } = {}) {
  if (!isLoading)
    await expect(page.getByRole('progressbar', { name: 'Loading', exact: true })).toHaveCount(0);
  for (const [viewport, colorScheme] of VARIANTS) {
    await page.setViewportSize(viewport);
    await page.emulateMedia({ colorScheme });
    await page.evaluate(
      () => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))),
    );
    await page.screenshot({ path: `screenshots/${viewport.width}-${colorScheme}/${name}.png` });
  }
  await expectNoSeriousViolations(page, name);
}

/** Captures the loading, failed and filled states of the screen that `openScreen` opens and `urlPattern` feeds. */
export async function captureQueryStates(app, name, urlPattern, openScreen) {
  const { page } = app;
  const pendingRoutes = [];
  await page.route(urlPattern, (route) => pendingRoutes.push(route));
  await openScreen();
  await captureScreen(app, `${name}-loading`, { isLoading: true });
  for (const route of pendingRoutes) await route.abort();
  await captureScreen(app, `${name}-failed`);
  await page.unroute(urlPattern);
  await app.pressButton('Retry');
  await expect(app.getText('Could not load this')).toHaveCount(0);
  await captureScreen(app, name);
}
