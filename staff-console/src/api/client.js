import { sendSignedIn } from './session';

const withBody = (method) => (url, data, config) => sendSignedIn({ method, url, data, ...config });

/** `get` takes `(url, params, config)`; the others take `(url, data, config)`, with axios's config. */
export const api = {
  get: (url, params, config) => sendSignedIn({ url, params, ...config }),
  post: withBody('post'),
  put: withBody('put'),
  patch: withBody('patch'),
  delete: withBody('delete'),
};
