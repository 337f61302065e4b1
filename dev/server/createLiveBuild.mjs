import express from 'express';
import Metro from 'metro';

import {buildStylesheet} from './buildStylesheet.mjs';
import {previewMetroConfig} from './metroConfig.mjs';

/** Builds on request, so that a reload shows the latest edit. */
export async function createLiveBuild() {
  const metro = await Metro.createConnectMiddleware(previewMetroConfig);
  const middleware = express
    .Router()
    .get('/preview/app.css', async (_request, response) => {
      response.type('css').send(await buildStylesheet());
    })
    .get([/^\/dev\/.+\.(bundle|map)$/, /^\/assets\//], metro.middleware);
  return {middleware, stop: metro.end};
}
