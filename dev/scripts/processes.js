const { spawn } = require('node:child_process');
const { once } = require('node:events');
const { setTimeout: sleep } = require('node:timers/promises');

const WAIT_TIMEOUT_MS = 90_000;
const POLL_INTERVAL_MS = 100;

// A signal would otherwise skip the exit handlers that end the started processes.
process.once('SIGINT', () => process.exit(130));
process.once('SIGTERM', () => process.exit(143));

/** Starts `command` in its own process group. Returns a function that ends the whole group. */
function startProcess(command, options) {
  const [executable, ...args] = command.split(' ');
  const child = spawn(executable, args, {
    detached: true,
    stdio: ['ignore', 'ignore', 'inherit'],
    ...options,
  });
  const exited = once(child, 'exit');
  function killProcessGroup() {
    if (child.exitCode === null && child.signalCode === null) process.kill(-child.pid, 'SIGKILL');
  }
  process.once('exit', killProcessGroup);
  return async function stopProcess() {
    killProcessGroup();
    await exited;
  };
}

/** Polls `getValue` until it resolves with a truthy value, and returns that value. */
async function waitUntil(description, getValue) {
  const deadline = performance.now() + WAIT_TIMEOUT_MS;
  while (performance.now() < deadline) {
    const value = await getValue();
    if (value) return value;
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`timeout of ${WAIT_TIMEOUT_MS} ms exceeded while waiting for ${description}`);
}

function waitForServer(url) {
  return waitUntil(url, () => fetch(url, { method: 'HEAD' }).catch(() => false));
}

module.exports = { startProcess, waitForServer, waitUntil };
