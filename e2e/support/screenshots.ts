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
    if (viewport === DEFAULT_VIEWPORT) await expectNoSeriousViolations(page, `${name}, ${colorScheme}`);
  }
}

/** Opens a sheet with the button `buttonName`, captures it and closes it. */
export async function captureSheet(app, buttonName, name) {
  await app.pressButton(buttonName);
  await captureScreen(app, name);
  await app.pressButton('Close');
}

/** Regaining the connection refetches every visible query. */
async function refetchQueries(app) {
  await app.setDeviceState({ isOffline: true });
  await app.setDeviceState({ isOffline: false });
}

/** Handles the GET requests that match `urlPattern` with `handleRoute` while `callback` runs. */
async function interceptQueries(app, urlPattern, handleRoute, callback) {
  await app.page.route(urlPattern, (route) =>
    route.request().method() === 'GET' ? handleRoute(route) : route.fallback(),
  );
  await callback();
  await app.page.unroute(urlPattern);
  await refetchQueries(app);
  await expect(app.getText(/^(Could not (load|refresh)|Offline)/)).toHaveCount(0);
}

/**
 * Captures the loading, failed, filled and offline states of the screen that `openScreen` opens.
 * `urlPattern` narrows the affected requests, for when `openScreen` itself needs the server.
 */
export async function captureQueryStates(app, name, openScreen, urlPattern = `${process.env.API_URL}/**`) {
  let releaseRequests;
  const release = new Promise((resolve) => (releaseRequests = resolve));
  const failAfterRelease = (route) => release.then(() => route.fulfill({ status: 500 }));
  await interceptQueries(app, urlPattern, failAfterRelease, async () => {
    await openScreen();
    await expect
      .soft(app.page.getByRole('progressbar', { name: 'Loading', exact: true }).first(), name)
      .toBeAttached();
    await captureScreen(app, `${name}-loading`, { isLoading: true });
    releaseRequests();
    await captureScreen(app, `${name}-failed`);
  });
  await captureScreen(app, name);

  const abortRequest = (route) => route.abort();
  await interceptQueries(app, urlPattern, abortRequest, async () => {
    await refetchQueries(app);
    await expect.soft(app.getText(/^Offline/).first(), name).toBeVisible();
    await captureScreen(app, `${name}-offline`);
  });
}

/** Writes the document in the open print preview to screenshots/<name>.pdf. */
export async function savePrintPreview({ page }, name) {
  const printPage = await page.context().newPage();
  await printPage.setContent(await page.getByTitle('Print preview').getAttribute('srcdoc'));
  await printPage.pdf({ path: `screenshots/${name}.pdf`, preferCSSPageSize: true });
}
