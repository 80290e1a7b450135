const { startTestBackend } = require('../../../dev/scripts/testBackend');

module.exports = async function setUpBackend() {
  globalThis.stopTestBackend = await startTestBackend();
};
