/** The commands and the environment that run the server in development and in tests. */
const { spawnSync } = require('node:child_process');
const path = require('node:path');

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const BACKEND_DIRECTORY = path.join(ROOT_DIRECTORY, 'backend');
const DEV_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev');
const PYTHON_PATH = [BACKEND_DIRECTORY, DEV_DIRECTORY].join(path.delimiter);
// Celery's prefork pool, which enforces time limits, does not work on macOS.
const WORKER_POOL = process.platform === 'darwin' ? 'solo' : 'prefork';

function getDatabaseUrl() {
  return process.env.DATABASE_URL ?? 'postgresql:///rappo_dev';
}

function getRedisUrl() {
  return process.env.REDIS_URL ?? 'redis://127.0.0.1:6379/0';
}

function buildBackendEnvironment({ apiUrl, smtpPort, dataDirectory }) {
  return {
    ...process.env,
    DATABASE_URL: getDatabaseUrl(),
    REDIS_URL: getRedisUrl(),
    STORAGE_URL: path.join(dataDirectory, 'storage'),
    MAIL_DIRECTORY: path.join(dataDirectory, 'mail'),
    SMTP_URL: `smtp+insecure://127.0.0.1:${smtpPort}`,
    MAIL_SENDER: 'Rappo <rappo@example.com>',
    PUBLIC_URL: apiUrl,
    SECRET_KEY: 'secret key for development and tests only',
    AUDIT_KEY: 'audit key for development and tests only',
    CORS_ORIGINS: '^http://(localhost|127\\.0\\.0\\.1):\\d+$',
    PYTHONPATH: PYTHON_PATH,
    PYTHONUNBUFFERED: '1',
  };
}

/** Returns the command of each server process, for `poetry run`. */
function buildServiceCommands(gunicornOptions) {
  return {
    mail: 'python -m rappo_dev.mail_catcher',
    worker: `celery --app rappo_dev.worker:celery --quiet worker --beat --pool ${WORKER_POOL} --concurrency 2 --without-mingle --without-gossip`,
    api: `gunicorn rappo_dev.api:app --no-control-socket --graceful-timeout 1 ${gunicornOptions}`,
  };
}

/** Runs `poetry run <command>` to completion and returns its output. Throws its error output. */
function runBackendCommand(command, env) {
  const result = spawnSync('poetry', ['run', ...command.split(' ')], {
    cwd: BACKEND_DIRECTORY,
    env,
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
  if (result.error?.code === 'ENOENT') throw new Error('Poetry 2 is not installed.');
  if (result.status !== 0) throw new Error(result.stderr.trim());
  return result.stdout;
}

module.exports = {
  BACKEND_DIRECTORY,
  DEV_DIRECTORY,
  PYTHON_PATH,
  ROOT_DIRECTORY,
  buildBackendEnvironment,
  buildServiceCommands,
  getDatabaseUrl,
  getRedisUrl,
  runBackendCommand,
};
