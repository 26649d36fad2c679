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

/** Sends one request and gives the reply's body, or throws an ApiFailure. */
export async function request(http, config) {
  const response = await http.request(config).catch(async (error) => {
    throw await failureOf(error);
  });
  if (isPage(response)) throw new ApiFailure({ code: 'offline' });
  return response.data;
}

/** `get` and `delete` take `(url, params, config)`; the others take `(url, data, config)`, with axios's config. */
export const verbsOf = (send) => ({
  get: (url, params, config) => send({ method: 'get', url, params, ...config }),
  delete: (url, params, config) => send({ method: 'delete', url, params, ...config }),
  post: (url, data, config) => send({ method: 'post', url, data, ...config }),
  put: (url, data, config) => send({ method: 'put', url, data, ...config }),
  patch: (url, data, config) => send({ method: 'patch', url, data, ...config }),
});
