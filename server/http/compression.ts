import {constants} from 'node:zlib';

import type {FastifyCompressOptions} from '@fastify/compress';

import {LINES_TYPE} from './lines';

/** A compressed page fits, so that it takes one trip to the thread pool and not a dozen. */
const chunkSize = 256 * 1024;

/** Every write is flushed, so that a line of an answer can be read without the next. */
export const COMPRESSION: FastifyCompressOptions = {
  encodings: ['br', 'gzip'],
  customTypes: type => type.startsWith(LINES_TYPE),
  zlibOptions: {
    chunkSize,
    flush: constants.Z_SYNC_FLUSH,
    // Passes over the short chance matches in random ids, which cost more than they save.
    strategy: constants.Z_FILTERED,
  },
  brotliOptions: {
    chunkSize,
    flush: constants.BROTLI_OPERATION_FLUSH,
    // On packed rows this is about as small as gzip, in a third of the time.
    params: {[constants.BROTLI_PARAM_QUALITY]: 2},
  },
  globalDecompression: false,
};
