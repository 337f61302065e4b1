import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {createRequire} from 'node:module';
import {parseArgs} from 'node:util';

import getPort from 'get-port';

import {createLiveBuild} from '../dev/server/createLiveBuild.mjs';
import {startPreviewServer} from '../dev/server/startPreviewServer.mjs';
import {SetupError} from './SetupError.mjs';
import {startApiServer} from './apiServer.mjs';

const OPTIONS = {
  'api-port': {type: 'string', default: '8000'},
  'metro-port': {type: 'string', default: '8081'},
  'preview-port': {type: 'string', default: '3000'},
  'fake-push': {type: 'boolean', default: false},
  lan: {type: 'boolean', default: false},
};

async function requireFreePort(options, optionName) {
  const port = Number(options[optionName]);
  if (!Number.isInteger(port) || port < 1024 || port > 65535) {
    throw new SetupError(
      `--${optionName} must be from 1024 to 65535, got ${options[optionName]}`,
    );
  }
  if ((await getPort({port})) !== port) {
    throw new SetupError(
      `Port ${port} is in use. Stop the program that uses it, or run: npm run dev -- --${optionName} PORT`,
    );
  }
  return port;
}

function startPhoneMetro(port) {
  const cliPath = createRequire(import.meta.url).resolve(
    '@react-native-community/cli/build/bin.js',
  );
  const child = spawn(
    process.execPath,
    [cliPath, 'start', '--port', String(port), '--no-interactive'],
    {stdio: ['ignore', 'ignore', 'inherit']},
  );
  process.once('exit', () => child.kill());
  return {exited: once(child, 'exit')};
}

async function runDevServers() {
  const {values: options} = parseArgs({options: OPTIONS});
  const apiPort = await requireFreePort(options, 'api-port');
  const metroPort = await requireFreePort(options, 'metro-port');
  const previewPort = await requireFreePort(options, 'preview-port');
  const isPushFake = options['fake-push'];

  const api = await startApiServer({
    port: apiPort,
    args: [
      ...(options.lan ? ['--host', '0.0.0.0'] : []),
      ...(isPushFake ? ['--fake-push'] : []),
    ],
    stdout: 'inherit',
  });
  const phoneMetro = startPhoneMetro(metroPort);
  const build = await createLiveBuild();
  const preview = await startPreviewServer({
    port: previewPort,
    apiUrl: api.url,
    buildMiddleware: build.middleware,
    isPushFake,
  });

  console.log(`
  Preview  ${preview.url}
  API      ${api.url} (reference at /docs)
  Metro    http://localhost:${metroPort} (for npm run ios and npm run android)

  Sign-in codes appear here. Press Ctrl+C to stop.
`);

  const stoppedName = await Promise.race([
    api.exited.then(() => 'The API'),
    phoneMetro.exited.then(() => 'Metro'),
  ]);
  throw new SetupError(`${stoppedName} has stopped.`);
}

// Each child process is ended by an 'exit' listener, which a signal would skip.
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
  process.once(signal, () => process.exit());
}

try {
  await runDevServers();
} catch (error) {
  const isUsageError = error.code?.startsWith('ERR_PARSE_ARGS');
  console.error(
    error instanceof SetupError || isUsageError ? error.message : error,
  );
  process.exit(1);
}
