const { exec } = require('node:child_process');
const { availableParallelism } = require('node:os');
const { promisify } = require('node:util');

const getPort = require('get-port');

const { DEV_DIRECTORY } = require('../../dev/scripts/backend');
const { startProcess, waitForServer } = require('../../dev/scripts/processes');
const { startTestBackend } = require('../../dev/scripts/testBackend');

async function startPreview() {
  const options = {
    cwd: DEV_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  };
  // By default, Metro uses only one of two cores.
  const exportCommand = `npx expo export --platform web --no-minify --max-workers ${availableParallelism()}`;
  await promisify(exec)(exportCommand, options);
  const port = await getPort();
  const stopPreview = startProcess(`npx expo serve --port ${port}`, options);
  process.env.TEST_PREVIEW_URL = `http://localhost:${port}`;
  await waitForServer(process.env.TEST_PREVIEW_URL);
  return stopPreview;
}

module.exports = async function setUpServers() {
  const [stopPreview, stopBackend] = await Promise.all([
    startPreview(),
    startTestBackend({ hasDemoData: true }),
  ]);
  return () => Promise.all([stopPreview(), stopBackend()]);
};
