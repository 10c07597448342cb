import { CREDENTIALS } from './accounts';

/** `route` is a method and a path. An object `body` is sent as JSON. */
export async function sendRequest(server, route, { bearer, body, headers } = {}) {
  const [method, path] = route.split(' ');
  const response = await fetch(server.url + path, {
    method,
    headers: { ...(bearer && { Authorization: `Bearer ${bearer}` }), ...headers },
    body: body?.constructor === Object ? JSON.stringify(body) : body,
    duplex: 'half',
  });
  const text = await response.text();
  return {
    status: response.status,
    headers: response.headers,
    text,
    body: text && JSON.parse(text),
  };
}

export async function fetchToken(server, userId = CREDENTIALS.userId) {
  return (await sendRequest(server, 'POST /auth/sign-in', { body: { ...CREDENTIALS, userId } }))
    .body.token;
}

export async function fetchCompanies(server, token) {
  return (await sendRequest(server, 'GET /companies', { bearer: token })).body;
}
