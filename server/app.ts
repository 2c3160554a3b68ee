import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import fastify, {type FastifyInstance} from 'fastify';
import {
  jsonSchemaTransform,
  serializerCompiler,
  validatorCompiler,
} from 'fastify-type-provider-zod';

import {MINUTE, SECOND} from '../models/time';
import {MAX_BODY_BYTES} from '../models/writes';
import {version} from '../package.json';
import type {Backend} from './backend';
import {COMPRESSION} from './http/compression';
import {errorHandler, notFound} from './http/errors';
import {API_HEADERS, serveBrowserBuild} from './http/web';
import {tooManyAttempts} from './refusal';
import {addAccountRoutes} from './routes/account';
import {addAuthRoutes} from './routes/auth';
import {addDownloadRoutes} from './routes/downloads';
import {addSiteRoutes} from './routes/site';
import {addSwitchRoutes} from './routes/switches';
import {addUploadRoutes} from './routes/uploads';

/** Many clients label a request as JSON even when it has no body. */
function acceptJsonOnly(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>(
    'application/json',
    {parseAs: 'string'},
    (request, text, done) =>
      text ? void parseJson(request, text, done) : done(null, undefined),
  );
}

async function describeApi(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: {title: 'Geyser Activity Tracker', version},
      components: {securitySchemes: {bearer: {type: 'http', scheme: 'bearer'}}},
    },
    transform: jsonSchemaTransform,
  });
  app.get('/openapi.json', {schema: {hide: true}}, async () => app.swagger());
}

/** The API and the browser build, not yet listening. */
export async function createApp(backend: Backend): Promise<FastifyInstance> {
  const answerError = errorHandler(backend);
  const app = fastify({
    bodyLimit: MAX_BODY_BYTES,
    // Enough for the largest body on the weakest signal that is of any use.
    requestTimeout: 2 * MINUTE,
    trustProxy: backend.trustProxy,
    return503OnClosing: false,
    frameworkErrors: answerError,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(answerError);
  app.setNotFoundHandler(() => Promise.reject(notFound()));
  acceptJsonOnly(app);

  await app.register(helmet, API_HEADERS);
  await app.register(compress, COMPRESSION);
  await describeApi(app);
  await app.register(web => serveBrowserBuild(web, backend));
  if (backend.standIn) {
    addSwitchRoutes(app, backend.standIn);
  }

  await app.register(async api => {
    if (backend.rateLimit > 0) {
      await api.register(rateLimit, {
        max: backend.rateLimit,
        timeWindow: MINUTE,
        errorResponseBuilder: (_request, {ttl}) =>
          tooManyAttempts(Math.ceil(ttl / SECOND)),
      });
    }
    api.addHook('onRequest', async (_request, reply) => {
      reply.header('cache-control', 'no-store');
    });
    backend.standIn?.attach(api);
    addAuthRoutes(api, backend);
    addAccountRoutes(api, backend);
    addDownloadRoutes(api, backend);
    addUploadRoutes(api, backend);
    addSiteRoutes(api, backend);
  });
  await app.ready();
  return app;
}
