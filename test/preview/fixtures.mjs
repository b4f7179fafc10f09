import { AxeBuilder } from '@axe-core/playwright';
import { test as baseTest, expect } from '@playwright/test';
import { getFunctionUrl } from '../../dev/functions/emulators.js';
import { startBackend } from '../support/startBackend.mjs';

const SCREENSHOT_STYLE = '[aria-label="Dev menu"] { visibility: hidden; }';
const MAX_SCREENSHOT_ATTEMPTS = 5;
const NETWORK_ERROR_PATTERN = /^Failed to load resource/;
const FIRESTORE_READ_URL_PATTERN = /:(runQuery|batchGet)/;

/** Repeats the screenshot until two are equal, so that it shows the end of any animation. */
async function saveStableScreenshot(page, path) {
  let previousImage;
  for (let attempt = 0; attempt < MAX_SCREENSHOT_ATTEMPTS; attempt += 1) {
    const image = await page.screenshot({ path, style: SCREENSHOT_STYLE });
    if (previousImage?.equals(image)) return;
    previousImage = image;
  }
}

async function listSeriousViolations(page) {
  // A phone has no keyboard focus, and scrolls any region by touch or screen reader gesture.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .disableRules(['aria-hidden-focus', 'scrollable-region-focusable'])
    .analyze();
  return violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 300)}`));
}

/** Holds the matching requests. Each returned function settles the held ones and all later ones. */
async function holdRequests(page, urlPattern, bodyPattern = /^/) {
  const heldRoutes = [];
  let handleRoute = (route) => heldRoutes.push(route);
  await page.route(urlPattern, (route) =>
    bodyPattern.test(route.request().postData()) ? handleRoute(route) : route.fallback(),
  );

  function setRouteHandler(handler) {
    handleRoute = handler;
    return Promise.all(heldRoutes.splice(0).map(handler));
  }
  return {
    failRequests: () => setRouteHandler((route) => route.fulfill({ status: 503, json: {} })),
    releaseRequests: () => setRouteHandler((route) => route.fallback()),
  };
}

function createPreviewDriver({ page, backend, projectName }) {
  const preview = {
    pressControl: (name, role = 'button') => page.getByRole(role, { name, exact: true }).click(),
    enterText: (name, text) => page.getByRole('textbox', { name, exact: true }).fill(text),
    waitForText: (text) =>
      expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible(),
    setFakeState: (serviceName, state) =>
      page.evaluate(
        ([name, newState]) => globalThis.devServices[name].store.setState(newState),
        [serviceName, state],
      ),

    async openApp() {
      await page.goto('/');
      await preview.waitForText('Continue with Google');
    },

    async signIn({ email }) {
      await preview.setFakeState('signIn', { email });
      await preview.pressControl('Continue with Google');
    },

    /** Creates an account, opens the app and signs in. Resolves to the account. */
    async openAccount(options) {
      const [account] = await Promise.all([backend.createAccount(options), preview.openApp()]);
      await preview.signIn(account);
      return account;
    },

    /**
     * Holds each Firestore read of `collections` from now on, so that a screen without cached
     * documents stays in its loading state.
     */
    async holdReads(...collections) {
      const collectionPattern = new RegExp(`[/"](${collections.join('|')})("|/[^/]+")`);
      const { failRequests, releaseRequests } = await holdRequests(
        page,
        FIRESTORE_READ_URL_PATTERN,
        collectionPattern,
      );
      return { failReads: failRequests, releaseReads: releaseRequests };
    },

    /** Holds each request to the API route `name` from now on. */
    holdRoute: (name) => holdRequests(page, `**/${name}`),

    /** Waits for `expectedText`, saves `screenshots/<project>/<name>.png` and runs axe. */
    async captureScreen(name, expectedText) {
      if (expectedText) await preview.waitForText(expectedText);
      await saveStableScreenshot(page, `screenshots/${projectName}/${name}.png`);
      expect.soft(await listSeriousViolations(page), `axe findings on ${name}`).toEqual([]);
    },

    /**
     * Captures `<name>-loading`, `<name>-error` and `<name>-offline` of the open screen, which
     * waits for `heldReads` from `holdReads`. Ends online with the reads released.
     */
    async captureLoadStates(name, heldReads) {
      const retryButton = page.getByRole('button', { name: 'Retry', exact: true }).first();
      await preview.captureScreen(`${name}-loading`);
      await heldReads.failReads();
      await retryButton.waitFor();
      await preview.captureScreen(`${name}-error`);
      await preview.setFakeState('network', { isOnline: false });
      await retryButton.click();
      await preview.captureScreen(`${name}-offline`, /offline/i);
      await heldReads.releaseReads();
      await preview.setFakeState('network', { isOnline: true });
    },
  };
  return preview;
}

export const test = baseTest.extend({
  safeAreaInsets: [{}, { option: true }],

  async backend({ page }, provideFixture) {
    const backend = await startBackend();
    const emulatorApiUrl = getFunctionUrl('api');
    await page.route(`${emulatorApiUrl}/**`, (route) =>
      route.continue({ url: route.request().url().replace(emulatorApiUrl, backend.apiUrl) }),
    );
    await provideFixture(backend);
    backend.stopServer();
  },

  async preview({ page, backend, safeAreaInsets }, provideFixture, { project }) {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.message));
    page.on('console', (message) => {
      if (message.type() === 'error' && !NETWORK_ERROR_PATTERN.test(message.text()))
        errors.push(message.text());
    });
    // Keeps hot reloading from replacing the app during a test.
    await page.routeWebSocket(/\/(hot|message)/, () => {});
    // A browser rejects `play()` if the sound is stopped before it has loaded.
    await page.addInitScript(() => {
      HTMLMediaElement.prototype.play = async () => {};
    });
    const devToolsSession = await page.context().newCDPSession(page);
    await devToolsSession.send('Emulation.setSafeAreaInsetsOverride', { insets: safeAreaInsets });

    await provideFixture(createPreviewDriver({ page, backend, projectName: project.name }));
    expect(errors).toEqual([]);
  },
});
