import {existsSync} from 'node:fs';
import {basename, join, resolve} from 'node:path';

import helmet, {type FastifyHelmetOptions} from '@fastify/helmet';
import serveStatic from '@fastify/static';
import type {FastifyInstance} from 'fastify';

import type {Backend} from '../backend';

/** The bundler puts a hash of the content in these files' names. */
const HASHED_NAME = /[.-][0-9a-f]{32}[.@]/;

export const hasBrowserBuild = (webDir: string): boolean =>
  existsSync(join(webDir, 'index.html'));

const COMMON_HEADERS = {
  strictTransportSecurity: {includeSubDomains: false},
  xFrameOptions: {action: 'deny'},
} as const;

/** No `upgrade-insecure-requests`, which would break the site on plain http. */
function pageHeaders(webcamUrl?: string): FastifyHelmetOptions {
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
    ...COMMON_HEADERS,
  };
}

/** JSON is never drawn as a page, and on a weak signal a page's headers would outweigh a sync. */
export const API_HEADERS: FastifyHelmetOptions = {
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {defaultSrc: ["'none'"]},
  },
  ...COMMON_HEADERS,
  crossOriginOpenerPolicy: false,
  originAgentCluster: false,
  referrerPolicy: false,
  xDnsPrefetchControl: false,
  xDownloadOptions: false,
  xPermittedCrossDomainPolicies: false,
  xXssProtection: false,
};

export async function serveBrowserBuild(
  app: FastifyInstance,
  {webDir, webcamUrl}: Backend,
): Promise<void> {
  await app.register(helmet, pageHeaders(webcamUrl));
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
