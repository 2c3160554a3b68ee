import axios from 'axios';

import type {Network} from '../ports';

/** XMLHttpRequest, since the stream of Expo's `fetch` has been known to drop pieces. */
export const network: Network = onText => async config => {
  const send = axios.getAdapter('xhr');
  if (!onText) {
    return send(config);
  }
  let told = 0;
  const tellRest = (status: number, text: string): void => {
    if (status === 200) {
      onText(text.slice(told));
      told = text.length;
    }
  };
  const onProgress = ({target}: {target: XMLHttpRequest}): void => {
    // Once it has failed, React Native puts the error's message in place of the text.
    if (target.readyState === target.LOADING) {
      tellRest(target.status, target.responseText);
    }
  };
  const response = await send({
    ...config,
    // axios passes on three events a second, and the request itself all of them.
    onDownloadProgress({event}) {
      event.target.addEventListener('progress', onProgress);
      onProgress(event);
    },
  });
  tellRest(response.status, response.data);
  return response;
};
