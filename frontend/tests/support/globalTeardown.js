module.exports = function tearDownBackend() {
  return globalThis.stopTestBackend();
};
