const path = require('node:path');

const { expect } = require('@playwright/test');

const demoLogins = require('../../dev/demoLogins.json');
const { createTestApi, loadMember } = require('../../dev/scripts/testCompany');

const PRESSABLE_ROLES = ['button', 'radio', 'checkbox', 'tab'];

/** Drives the preview as a user would: by visible labels and texts. */
class AppPage {
  constructor(page, t, screenshotDirectory) {
    this.page = page;
    this.t = t;
    this.screenshotDirectory = screenshotDirectory;
  }

  /** Opens the app, with the session of `credentials` if given. */
  async open(credentials) {
    await this.page.addInitScript(
      ({ apiUrl, token, user }) => {
        window.RAPPO_API_URL = apiUrl;
        if (!token) return;
        localStorage.setItem('rappo.token', token);
        localStorage.setItem('rappo.user', JSON.stringify(user));
      },
      { apiUrl: process.env.TEST_API_URL, token: credentials?.token, user: credentials?.user },
    );
    await this.page.goto(process.env.TEST_PREVIEW_URL);
  }

  /** Opens the app as a key of dev/demoLogins.json. Tests share the demo and must not change it. */
  async openDemo(role) {
    const login = { email: demoLogins.emails[role], password: demoLogins.password };
    const member = await loadMember(await createTestApi().post('/auth/login', login));
    await this.open(member);
    return member;
  }

  async openModule(name) {
    await this.page.getByRole('tab', { name: this.t('tabs.Menu') }).click();
    await this.page.getByRole('menuitem', { name: this.t(`menu.${name}`), exact: true }).click();
  }

  getText(text) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true }).first();
  }

  /** Presses the topmost control whose accessible name is `name`. */
  async press(name) {
    const controls = PRESSABLE_ROLES.map((role) =>
      this.page.getByRole(role, { name, exact: true }),
    );
    await controls
      .reduce((first, second) => first.or(second))
      .last()
      .click();
  }

  async fill(label, text) {
    await this.page.getByLabel(label, { exact: true }).filter({ visible: true }).last().fill(text);
  }

  async select(label, optionLabel) {
    await this.press(label);
    await this.press(optionLabel);
  }

  /** Picks a `yyyy-MM-dd` date or an `HH:mm` time. */
  async pick(label, value) {
    await this.press(label);
    await this.page.getByTestId('picker').fill(value);
    await this.press(this.t('common.done'));
  }

  /** Presses `label`, and answers the file picker with the buffers of `dataByName`. */
  async pickFiles(label, dataByName, mimeType = 'application/pdf') {
    const fileChooser = this.page.waitForEvent('filechooser');
    await this.press(label);
    const files = Object.entries(dataByName).map(([name, buffer]) => ({ name, buffer, mimeType }));
    await (await fileChooser).setFiles(files);
  }

  /** Merges `values` into each of the server's responses for `pathname`. */
  async overrideResponse(pathname, values) {
    await this.page.route(
      (url) => url.pathname === pathname,
      async (route) => {
        const response = await route.fetch();
        await route.fulfill({ response, json: { ...(await response.json()), ...values } });
      },
    );
  }

  async expectText(text) {
    await expect(this.getText(text)).toBeVisible();
  }

  async setOffline(isOffline) {
    await this.page.context().setOffline(isOffline);
  }

  /** Saves a screenshot of the PDF page that `openPdf` opens, at the width of A4. */
  async capturePdf(name, openPdf) {
    const [pdfPage] = await Promise.all([this.page.waitForEvent('popup'), openPdf()]);
    await pdfPage.setViewportSize({ width: 794, height: 1123 });
    await pdfPage.addStyleTag({ content: 'body { padding: 48px }' });
    await pdfPage.screenshot({
      path: path.join(this.screenshotDirectory, `${name}.png`),
      fullPage: true,
    });
    await pdfPage.close();
  }

  /** Saves a gallery screenshot once nothing is loading and two frames in a row are equal. */
  async capture(name, { isLoading = false } = {}) {
    if (!isLoading)
      await expect(
        this.page.getByRole('progressbar', { name: this.t('states.loading') }),
      ).toHaveCount(0);
    const options = { path: path.join(this.screenshotDirectory, `${name}.png`) };
    await this.page.mouse.move(0, 0);
    let previousImage = await this.page.screenshot();
    for (let attempt = 0; attempt < 8; attempt += 1) {
      const image = await this.page.screenshot(options);
      if (image.equals(previousImage)) return;
      previousImage = image;
    }
  }
}

module.exports = { AppPage };
