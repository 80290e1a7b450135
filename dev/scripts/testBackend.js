const { randomBytes } = require('node:crypto');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

const getPort = require('get-port');

const backend = require('./backend');
const { startProcess, waitForServer } = require('./processes');

const TEST_REDIS_DATABASE = 1;

function replaceUrlPath(url, pathname) {
  return Object.assign(new URL(url), { pathname: `/${pathname}` }).href;
}

/**
 * Starts the server on a database, Redis namespace, ports and directory of its own, and exports
 * TEST_API_URL and TEST_MAIL_DIRECTORY. Returns a function that stops it and removes its data.
 */
async function startTestBackend({ hasDemoData = false } = {}) {
  const name = `rappo_test_${randomBytes(8).toString('hex')}`;
  const dataDirectory = fs.mkdtempSync(path.join(os.tmpdir(), name));
  const apiAddress = `127.0.0.1:${await getPort()}`;
  const apiUrl = `http://${apiAddress}`;
  const env = {
    ...backend.buildBackendEnvironment({ apiUrl, smtpPort: await getPort(), dataDirectory }),
    DATABASE_URL: replaceUrlPath(backend.getDatabaseUrl(), name),
    REDIS_URL: replaceUrlPath(backend.getRedisUrl(), TEST_REDIS_DATABASE),
    REDIS_NAMESPACE: name,
    // CI runs as root.
    PYTHONWARNINGS: "ignore:You're running the worker with superuser privileges",
  };
  backend.runBackendCommand('python -m rappo_dev.database create', env);
  if (hasDemoData) backend.runBackendCommand('python -m rappo_dev.demo', env);

  const commands = backend.buildServiceCommands(`--bind ${apiAddress} --log-level warning`);
  const stopFunctions = Object.values(commands).map((command) =>
    startProcess(`poetry run ${command}`, { cwd: backend.BACKEND_DIRECTORY, env }),
  );
  await waitForServer(apiUrl);
  process.env.TEST_API_URL = apiUrl;
  process.env.TEST_MAIL_DIRECTORY = env.MAIL_DIRECTORY;

  return async function stopTestBackend() {
    await Promise.all(stopFunctions.map((stopProcess) => stopProcess()));
    backend.runBackendCommand('python -m rappo_dev.database drop', env);
    fs.rmSync(dataDirectory, { recursive: true });
  };
}

module.exports = { startTestBackend };
