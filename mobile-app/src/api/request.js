/** Why a request failed. `code` is the API's own, or 'offline', 'tooLarge' or 'serverFault' when it gave none. */
export class ApiFailure extends Error {
  constructor({ code, message = code, ...details }, status) {
    super(message);
    Object.assign(this, details, { name: 'ApiFailure', code, status });
  }
}

const isPage = (response) => String(response.headers['content-type']).includes('text/html');

async function failureOf({ response }) {
  if (!response) return new ApiFailure({ code: 'offline' });
  const { status, data } = response;
  const body = data?.type?.includes?.('json') ? JSON.parse(await new Response(data).text()) : data;
  if (body?.error?.code) return new ApiFailure(body.error, status);
  if (status === 413) return new ApiFailure({ code: 'tooLarge' }, status);
  // Any other refusal that is not in the API's shape came from something in between, such as a Wi-Fi portal.
  return status >= 500 ? new ApiFailure({ code: 'serverFault' }, status) : new ApiFailure({ code: 'offline' });
}

// axios's own `timeout` limits a request's length, which would cut a slow one that is getting there.
async function sendUntilSilent(http, { timeout = http.defaults.timeout, signal, ...config }) {
  const controller = new AbortController();
  const abort = () => controller.abort();
  let timer;
  let isOver = false;

  function restartTimer() {
    clearTimeout(timer);
    if (timeout && !isOver) timer = setTimeout(abort, timeout);
  }
  const hearing = (onProgress) => (event) => {
    restartTimer();
    onProgress?.(event);
  };

  if (signal?.aborted) abort();
  signal?.addEventListener('abort', abort);
  restartTimer();
  try {
    return await http.request({
      ...config,
      timeout: 0,
      signal: controller.signal,
      onUploadProgress: hearing(config.onUploadProgress),
      onDownloadProgress: hearing(config.onDownloadProgress),
    });
  } finally {
    isOver = true;
    clearTimeout(timer);
    signal?.removeEventListener('abort', abort);
  }
}

/**
 * Sends one request and gives the reply's body, or throws an ApiFailure.
 * `config` is axios's, but its `timeout` is how long nothing may move in either direction.
 */
export async function request(http, config) {
  const response = await sendUntilSilent(http, config).catch(async (error) => {
    throw await failureOf(error);
  });
  if (isPage(response)) throw new ApiFailure({ code: 'offline' });
  return response.data;
}

/**
 * @typedef {ReturnType<typeof verbsOf>} Api
 * `get` and `delete` take `(url, params, config)`; the others take `(url, data, config)`, as `request` does.
 */
export const verbsOf = (send) => ({
  get: (url, params, config) => send({ method: 'get', url, params, ...config }),
  delete: (url, params, config) => send({ method: 'delete', url, params, ...config }),
  post: (url, data, config) => send({ method: 'post', url, data, ...config }),
  put: (url, data, config) => send({ method: 'put', url, data, ...config }),
  patch: (url, data, config) => send({ method: 'patch', url, data, ...config }),
});
