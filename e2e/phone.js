import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { newEmail } from '../server/testing/client.js';
import { FaultWatch } from './faultWatch.js';

const ACCEPT = { en: 'I understand', ru: 'Понятно' };
const APP_FILE = /^\/(_expo\/|assets\/|favicon\.ico|sw\.js|index\.html)/;

/** A phone-sized browser with its own storage, watched for faults. */
export class Phone {
  #watch;
  #isApiBlocked = false;
  #screening;

  constructor(server) {
    this.server = server;
  }

  /**
   * `offline` starts with the API blocked, `fresh` stops at the disclaimer, and `email` signs in.
   * Other options are Playwright's, such as `geolocation` or `serviceWorkers: 'allow'`.
   */
  async start(
    browser,
    { language = 'en', width = 390, height = 800, offline, fresh, email, ...options } = {},
  ) {
    this.context = await browser.newContext({
      baseURL: this.server.url,
      viewport: { width, height },
      hasTouch: true,
      locale: language === 'ru' ? 'ru-RU' : 'en-GB',
      serviceWorkers: 'block',
      ...options,
    });
    this.context.on('request', (request) => this.#noteOtherHost(request));
    this.#watch = new FaultWatch(this.context);
    this.page = await this.context.newPage();
    if (offline) await this.#blockApi();
    await this.page.goto('/');
    if (fresh) return;
    await this.button(ACCEPT[language]).click();
    await expect(this.page.getByRole('tablist').first()).toBeVisible();
    if (email) await this.signIn(email);
  }

  /** Starts the app afresh at a link, once the writes that it has begun are on the disk. */
  async open(link) {
    await this.#finishWrites();
    await this.page.goto(link);
  }

  /** Like `open`, on the screen in view. */
  async restart() {
    await this.#finishWrites();
    await this.killAndRestart();
  }

  /** Waits for no write, since work that shows as pending must be on the disk already. */
  async killAndRestart() {
    await this.page.reload();
  }

  /** IndexedDB answers a read only after every earlier write. */
  #finishWrites() {
    return this.page.evaluate(async () => {
      const resultOf = (request) =>
        new Promise((resolve, reject) => {
          request.onsuccess = () => resolve(request.result);
          request.onerror = () => reject(request.error);
        });
      const database = await resultOf(indexedDB.open('free-parking-map'));
      await resultOf(database.transaction('values').objectStore('values').count());
    });
  }

  /** The browser can reach none: see playwright.config.js. */
  #noteOtherHost(request) {
    const url = new URL(request.url());
    if (url.protocol !== 'data:' && url.origin !== this.server.url) {
      this.#watch.faults.push(`Request to another host: ${url}`);
    }
  }

  #screenRequest(route) {
    const request = route.request();
    const { pathname } = new URL(request.url());
    const isApi = request.resourceType() !== 'document' && !APP_FILE.test(pathname);
    return this.#isApiBlocked && isApi ? route.abort('internetdisconnected') : route.continue();
  }

  async #blockApi() {
    this.#isApiBlocked = true;
    this.expectFailure(/ERR_INTERNET_DISCONNECTED/);
    // Routing turns the browser's cache off, so it begins only when it is needed.
    this.#screening ??= this.context.route('**/*', (route) => this.#screenRequest(route));
    await this.#screening;
  }

  /** NetInfo listens to the connection where the browser has one. */
  #announceNetwork(isOnline) {
    return this.page.evaluate((onLine) => {
      Object.defineProperty(navigator, 'onLine', { value: onLine, configurable: true });
      navigator.connection.dispatchEvent(new Event('change'));
    }, isOnline);
  }

  /** Cuts off the API. The app's own files still load, as on a phone. */
  async goOffline() {
    await this.#blockApi();
    await this.#announceNetwork(false);
  }

  async goOnline() {
    this.#isApiBlocked = false;
    await this.#announceNetwork(false);
    await this.#announceNetwork(true);
  }

  /** From now on, excuses a console error that the test causes, such as a cut connection. */
  expectFailure(pattern) {
    this.#watch.excuseConsoleError(pattern);
  }

  /** From now on, excuses one status from one call, such as `(404, 'GET /photos/*')`. */
  expectRefusal(status, call) {
    this.#watch.excuseRefusal(status, call);
  }

  /** Excuses a 401 for the token now in use, which the test is about to end, and for no other. */
  expectTokenToEnd() {
    this.#watch.excuseEndOfToken();
  }

  faults() {
    return this.#watch?.faults ?? [];
  }

  button(name) {
    return this.page.getByRole('button', { name, exact: true });
  }

  /** A row or a count, whose name also holds its value. */
  row(words) {
    return this.page.getByRole('button', { name: words });
  }

  tab(name) {
    return this.page.getByRole('tab', { name, exact: true });
  }

  /** Text on the screen in view; the screens beneath it stay in the page. */
  text(words, options) {
    return this.page.getByText(words, options).filter({ visible: true });
  }

  /** Gives the list of the links that the app opens from now on, none of which is followed. */
  async recordOpenedLinks() {
    const links = [];
    await this.context.exposeFunction('open', (url) => links.push(url));
    return links;
  }

  /** Fills in the Sign-in screen, which must be open. */
  async completeSignIn(email = newEmail()) {
    await this.page.getByTestId('sign-in-email').fill(email);
    await this.page.getByTestId('sign-in-email').press('Enter');
    await this.page.getByTestId('sign-in-code').fill(await this.server.readCode(email));
    await expect(this.page.getByTestId('sign-in-code')).toBeHidden();
  }

  /** Signs in, and ends on the Map. */
  async signIn(email) {
    await this.open('/sign-in');
    await this.completeSignIn(email);
  }

  async expectAccessible() {
    // Legacy mode opens no second page, which only frames from other origins need.
    const { violations } = await new AxeBuilder({ page: this.page })
      .setLegacyMode()
      .options({ resultTypes: ['violations'] })
      .analyze();
    const serious = violations.filter(({ impact }) => ['serious', 'critical'].includes(impact));
    expect(serious.map(({ id, nodes }) => ({ id, nodes: nodes.map(({ html }) => html) }))).toEqual(
      [],
    );
  }
}
