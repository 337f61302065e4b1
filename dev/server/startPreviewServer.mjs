import {once} from 'node:events';

import express from 'express';
import {createProxyMiddleware} from 'http-proxy-middleware';

const STATIC_DIRECTORIES = {
  '/preview/leaflet': 'node_modules/leaflet/dist',
  '/preview/fonts': 'node_modules/pretendard-std/dist/public/static',
  '/preview/icons': 'src/assets/icons',
  '/preview/tiles': 'src/assets/tiles',
  '/preview': 'dev/public',
};
const API_PAGE_PATTERN = /^\/(auth|docs|health|openapi\.json)(\/|$)/;

function renderPage(isPushFake) {
  return `<!doctype html>
<html lang="en" data-push="${isPushFake ? 'fake' : 'server'}">
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <title>Loopin</title>
  <link rel="icon" href="/preview/icons/ic_app.svg" />
  <link rel="stylesheet" href="/preview/leaflet/leaflet.css" />
  <link rel="stylesheet" href="/preview/app.css" />
  <link rel="stylesheet" href="/preview/phone.css" />
  <link rel="stylesheet" href="/preview/panel.css" />
  <div id="root"></div>
  <script type="module" src="/preview/loader.js"></script>
</html>`;
}

// A phone shows the sign-in page in a WebView; the preview needs to frame it.
function allowFraming({headers}) {
  delete headers['x-frame-options'];
  headers['content-security-policy'] &&= headers[
    'content-security-policy'
  ].replace("frame-ancestors 'none'", "frame-ancestors 'self'");
}

/**
 * Serves the preview on loopback and proxies every other path to the API.
 *
 * @param {{
 *   port: number,
 *   apiUrl: string,
 *   buildMiddleware: import('express').RequestHandler,
 *   isPushFake?: boolean,
 * }} options `buildMiddleware` serves the bundles, their assets and /preview/app.css.
 * @returns {Promise<{url: string, stop(): void}>}
 */
export async function startPreviewServer({
  port,
  apiUrl,
  buildMiddleware,
  isPushFake = false,
}) {
  const apiProxy = createProxyMiddleware({
    target: apiUrl,
    on: {proxyRes: allowFraming},
  });
  const app = express();
  for (const [route, directory] of Object.entries(STATIC_DIRECTORIES)) {
    app.use(route, express.static(directory));
  }
  app.use(buildMiddleware);
  app.use((request, response, next) => {
    // A screen and an API resource can have the same path: /restrooms/{id}.
    const isPageRequest = request.get('accept')?.includes('text/html');
    if (
      request.path === '/' ||
      (isPageRequest && !API_PAGE_PATTERN.test(request.path))
    ) {
      response.send(renderPage(isPushFake));
    } else {
      next();
    }
  });
  app.use(apiProxy);

  const server = app.listen(port, '127.0.0.1').on('upgrade', apiProxy.upgrade);
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    stop() {
      server.close();
      server.closeAllConnections();
    },
  };
}
