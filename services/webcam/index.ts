import {z} from 'zod';

import type {Api} from '../api/client';

const answerSchema = z.object({url: z.string().nullable()});

export interface WebcamService {
  /** Null when the operator has set up no stream. */
  streamUrl(): Promise<string | null>;
}

export function createWebcam(api: Api, serverUrl: string): WebcamService {
  return {
    async streamUrl() {
      const {url} = await api.request({
        method: 'GET',
        path: '/webcam',
        answer: answerSchema,
      });
      // A stream on our own server, such as the demo's, is given as a path.
      return url?.startsWith('/') ? serverUrl + url : url;
    },
  };
}
