/** `npm run dev`: starts the server, Expo for the phone and the browser preview. */
const fs = require('node:fs');
const path = require('node:path');

const { concurrently } = require('concurrently');
const { lanNetworkSync } = require('lan-network');

const backend = require('./backend');

const API_PORT = 8000;
const SMTP_PORT = 8025;
const EXPO_PORT = 8081;
const PREVIEW_PORT = 8082;

const apiUrl = `http://${lanNetworkSync().address}:${API_PORT}`;
const dataDirectory = path.join(backend.DEV_DIRECTORY, '.data');
const env = backend.buildBackendEnvironment({ apiUrl, smtpPort: SMTP_PORT, dataDirectory });

function prepareBackend() {
  fs.mkdirSync(dataDirectory, { recursive: true });
  try {
    backend.runBackendCommand('python -m rappo_dev.prerequisites', env);
    console.log('Preparing the database…');
    backend.runBackendCommand('python -m rappo_dev.database create', env);
    return backend.runBackendCommand('python -m rappo_dev.demo', env);
  } catch (error) {
    console.error(error.message);
    process.exit(1);
  }
}

function startProcesses() {
  const serviceCommands = backend.buildServiceCommands(
    `--bind 0.0.0.0:${API_PORT} --reload --log-level warning`,
  );
  const services = Object.entries(serviceCommands).map(([name, command]) => ({
    name,
    command: `poetry run ${command}`,
    cwd: backend.BACKEND_DIRECTORY,
    env,
  }));
  const preview = {
    name: 'preview',
    command: `expo start --port ${PREVIEW_PORT}`,
    cwd: backend.DEV_DIRECTORY,
    env: { EXPO_PUBLIC_API_URL: `http://localhost:${API_PORT}` },
  };
  const phone = {
    name: 'phone',
    command: `expo start --go --port ${EXPO_PORT}`,
    cwd: path.join(backend.ROOT_DIRECTORY, 'frontend'),
    env: { EXPO_PUBLIC_API_URL: apiUrl },
    // Expo prints its QR code only if it is attached to the terminal.
    raw: true,
  };
  return concurrently([...services, preview, phone], {
    killOthersOn: ['success', 'failure'],
    prefixColors: 'auto',
  }).result;
}

const demoLogins = prepareBackend();
console.log(`
API              ${apiUrl}
Phone            scan the QR code below
Browser preview  http://localhost:${PREVIEW_PORT}
Mail             links are printed here, messages are in dev/.data/mail

${demoLogins}`);
startProcesses().catch(() => {
  process.exitCode = 1;
});
