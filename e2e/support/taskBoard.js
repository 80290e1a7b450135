const { expect } = require('@playwright/test');

/** Presses the card with `title` until it lifts, and returns the y coordinate of the pointer. */
async function startCardDrag(app, title) {
  const cardTitle = app.page.getByTestId(/^column-/).getByText(title);
  await cardTitle.hover();
  const { y, height } = await cardTitle.boundingBox();
  await app.page.mouse.down();
  await expect(app.page.getByTestId('drag-preview')).toBeVisible();
  return y + height / 2;
}

module.exports = { startCardDrag };
