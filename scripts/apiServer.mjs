import {execFileSync, spawn} from 'node:child_process';
import {once} from 'node:events';
import path from 'node:path';
import {setTimeout as sleep} from 'node:timers/promises';

import {SetupError} from './SetupError.mjs';

const SERVER_DIRECTORY = 'server';
const HEALTH_POLL_INTERVAL_MS = 200;
const STARTUP_TIMEOUT_MS = 180_000;

// `poetry run` is a separate process on Windows, so signals would miss Python.
function findPythonExecutable() {
  const printExecutable = 'import fastapi, sys; print(sys.executable)';
  try {
    return execFileSync('poetry', ['run', 'python', '-c', printExecutable], {
      cwd: path.resolve(SERVER_DIRECTORY),
      encoding: 'utf8',
      stdio: 'pipe',
    }).trim();
  } catch (error) {
    throw new SetupError(
      error.code === 'ENOENT'
        ? 'Poetry is not on PATH. Install it, then run: poetry -C server install'
        : "The server's packages are not installed. Run: poetry -C server install",
    );
  }
}

async function isHealthy(url) {
  const response = await fetch(`${url}/health`).catch(() => null);
  return response?.ok ?? false;
}

/**
 * Starts `python -m dev` and resolves once `/health` answers.
 *
 * @param {{port: number, args?: string[], stdout?: 'inherit' | 'ignore'}} options
 * @returns {Promise<{url: string, exited: Promise<unknown>, stop(): Promise<void>}>}
 */
export async function startApiServer({port, args = [], stdout = 'ignore'}) {
  const child = spawn(
    findPythonExecutable(),
    ['-m', 'dev', '--port', String(port), ...args],
    {cwd: SERVER_DIRECTORY, stdio: ['ignore', stdout, 'pipe']},
  );
  let hasExited = false;
  const exited = once(child, 'close').then(() => (hasExited = true));
  let startupErrors = '';
  const collectError = chunk => (startupErrors += chunk);
  child.stderr.on('data', collectError);
  const url = `http://127.0.0.1:${port}`;
  process.once('exit', () => child.kill());

  async function stop() {
    child.kill();
    await exited;
  }

  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  while (!(await isHealthy(url))) {
    if (hasExited) {
      throw new SetupError(
        startupErrors.trim() || `The API exited with code ${child.exitCode}.`,
      );
    }
    if (Date.now() > deadline) {
      await stop();
      throw new Error(`${url}/health timed out after ${STARTUP_TIMEOUT_MS} ms`);
    }
    await sleep(HEALTH_POLL_INTERVAL_MS);
  }
  process.stderr.write(startupErrors);
  child.stderr.off('data', collectError).pipe(process.stderr);
  return {url, exited, stop};
}
