// Runs a command against the API on a temporary database, with one user signed
// in. The watch cores' tests read LOOPIN_API_URL and LOOPIN_ACCESS_TOKEN.
import {spawn} from 'node:child_process';
import {once} from 'node:events';

import getPort from 'get-port';

import {startApiServer} from './apiServer.mjs';

async function signIn(apiUrl) {
  const response = await fetch(`${apiUrl}/dev/sign-in`, {
    method: 'POST',
    headers: {'Content-Type': 'application/json'},
    body: JSON.stringify({email: 'runner@example.com', displayName: 'Runner'}),
  });
  if (!response.ok) {
    throw new Error(`POST /dev/sign-in answered ${response.status}`);
  }
  return (await response.json()).accessToken;
}

const [command, ...args] = process.argv.slice(2);
const server = await startApiServer({
  port: await getPort(),
  args: ['--temporary-database', '--no-seed'],
});

try {
  const env = {
    ...process.env,
    LOOPIN_API_URL: server.url,
    LOOPIN_ACCESS_TOKEN: await signIn(server.url),
  };
  const child = spawn(command, args, {env, stdio: 'inherit'});
  const [exitCode] = await once(child, 'exit');
  process.exitCode = exitCode ?? 1;
} finally {
  await server.stop();
}
