const { once, EventEmitter } = require('node:events');

/** Captures the loading, error and offline state of the screen that requests `pathname`. */
async function captureQueryStates(app, name, pathname, openScreen) {
  const events = new EventEmitter();
  const loadingCaptured = once(events, 'captured');
  await app.page.route(
    (url) => url.pathname === pathname,
    (route) => loadingCaptured.then(() => route.abort()),
  );
  await openScreen();
  await app.capture(`${name}-loading`, { isLoading: true });
  events.emit('captured');
  await app.expectText(app.t('states.errorTitle'));
  await app.capture(`${name}-error`);
  await app.setOffline(true);
  await app.press(app.t('common.retry'));
  await app.expectText(app.t('states.offlineTitle'));
  await app.capture(`${name}-offline-empty`);
}

module.exports = { captureQueryStates };
