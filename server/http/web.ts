import {existsSync} from 'node:fs';
import {basename, join, resolve} from 'node:path';

import type {FastifyHelmetOptions} from '@fastify/helmet';
import serveStatic from '@fastify/static';
import type {FastifyInstance} from 'fastify';

/** The bundler puts a hash of the content in these files' names. */
const HASHED_NAME = /[.-][0-9a-f]{32}[.@]/;

export const hasBrowserBuild = (webDir: string): boolean =>
  existsSync(join(webDir, 'index.html'));

/** No `upgrade-insecure-requests`, which would break the site on plain http. */
export function securityHeaders(webcamUrl?: string): FastifyHelmetOptions {
  // A stream's playlist may name segments on any other https host.
  const stream =
    webcamUrl && URL.canParse(webcamUrl)
      ? [new URL(webcamUrl).origin, 'https:']
      : [];
  return {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'data:', 'blob:', 'https:'],
        mediaSrc: ["'self'", 'blob:', ...stream],
        connectSrc: ["'self'", ...stream],
        workerSrc: ["'self'", 'blob:'],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
      },
    },
    strictTransportSecurity: {includeSubDomains: false},
    xFrameOptions: {action: 'deny'},
  };
}

export async function serveBrowserBuild(
  app: FastifyInstance,
  webDir?: string,
): Promise<void> {
  if (!webDir || !hasBrowserBuild(webDir)) {
    app.get('/', {schema: {hide: true}}, async () =>
      [
        'This is the Geyser Activity Tracker API, which /openapi.json describes.',
        'The browser app has not been built. Run "npm run build:web" and restart the server.',
      ].join('\n'),
    );
    return;
  }
  await app.register(serveStatic, {
    root: resolve(webDir),
    dotfiles: 'ignore',
    preCompressed: true,
    cacheControl: false,
    setHeaders(response, file) {
      // The plugin leaves this out when it sends a compressed copy.
      response.setHeader('vary', 'accept-encoding');
      response.setHeader(
        'cache-control',
        HASHED_NAME.test(basename(file))
          ? 'public, max-age=31536000, immutable'
          : 'no-cache',
      );
    },
  });
}
