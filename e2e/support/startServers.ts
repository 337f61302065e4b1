import express from 'express';
import getPort from 'get-port';

import {startPreviewServer} from '../../dev/server/startPreviewServer.mjs';
import {startApiServer} from '../../scripts/apiServer.mjs';

export type Servers = Awaited<ReturnType<typeof startServers>>;

/** Starts an API on a temporary database, and a preview of the built bundle. */
export async function startServers() {
  const api = await startApiServer({
    port: await getPort(),
    args: ['--temporary-database', '--no-seed'],
  });
  const preview = await startPreviewServer({
    port: 0,
    apiUrl: api.url,
    buildMiddleware: express
      .Router()
      .use(express.static(process.env.PREVIEW_BUILD_DIRECTORY!))
      .use('/assets/node_modules', express.static('node_modules')),
  });
  return {
    apiUrl: api.url,
    previewUrl: preview.url,
    async stop() {
      preview.stop();
      await api.stop();
    },
  };
}
