/** Calls an API over HTTP. Every call resolves to `{ status, headers, body }`, whatever the status. */
export function apiClient(baseUrl, token = undefined, extraHeaders = {}) {
  const call =
    (method) =>
    async (path, body = undefined, headers = {}) => {
      const response = await fetch(baseUrl + path, {
        method,
        redirect: 'manual',
        headers: {
          ...(token && { authorization: `Bearer ${token}` }),
          ...(body !== undefined && { 'content-type': 'application/json' }),
          ...extraHeaders,
          ...headers,
        },
        body: typeof body === 'string' ? body : JSON.stringify(body),
      });
      const isJson = response.headers.get('content-type')?.includes('json');
      return {
        status: response.status,
        headers: response.headers,
        body: await (isJson ? response.json() : response.text()),
      };
    };
  return { call, get: call('GET'), post: call('POST'), put: call('PUT'), patch: call('PATCH'), delete: call('DELETE') };
}

/** Signs in by e-mailed code. The client that comes back also carries `token`, `user` and `deviceLetter`. */
export async function signInByCode(baseUrl, email, codeFor) {
  const nobody = apiClient(baseUrl);
  await nobody.post('/auth/code', { email });
  const { status, body } = await nobody.post('/auth/signin', { email, code: codeFor(email) });
  if (status !== 200) throw new Error(`Sign-in answered ${status}: ${body.message}`);
  return { ...apiClient(baseUrl, body.token), ...body };
}

export const newAddress = () => `${crypto.randomUUID().slice(0, 8)}@elevenfold.test`;
