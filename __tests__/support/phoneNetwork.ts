import type {Readable} from 'node:stream';
import {finished} from 'node:stream/promises';

import axios from 'axios';

import type {Network} from '../../services/ports';

/** Real HTTP, through Node's sockets in place of a phone's XMLHttpRequest. */
export const overSockets: Network = onText => async config => {
  const send = axios.getAdapter('http');
  if (!onText) {
    return send(config);
  }
  const response = await send({...config, responseType: 'stream'});
  const body: Readable = response.data;
  let data = '';
  body.setEncoding('utf8').on('data', (text: string) => {
    data += text;
    if (response.status === 200) {
      onText(text);
    }
  });
  await finished(body);
  return {...response, data};
};
