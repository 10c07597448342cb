import { ERROR_STATUS, errorResponseSchema, type ErrorCode } from '@carryfolio/contract/errors';
import {
  companyListSchema,
  signInResponseSchema,
  UNCOMPRESSED_LENGTH_HEADER,
} from '@carryfolio/contract/phoneApi';
import type { ZodType } from 'zod';
import { parseJson } from '../parseJson';
import type { ApiClient } from './ApiClient';
import { ApiError, type ApiErrorKind } from './ApiError';
import { TimedRequest } from './TimedRequest';

export const NETWORK_TIMEOUT_MS = 60_000;

const ERROR_KINDS: Partial<Record<ErrorCode, ApiErrorKind>> = {
  invalidCredentials: 'invalidCredentials',
  unauthorized: 'unauthorized',
  companyForbidden: 'companyForbidden',
  tooManyAttempts: 'tooManyAttempts',
};

/** A 401 or 403 deletes data, so it counts only with our own error code, never from a proxy. */
function classifyFailure(status: number, bodyText: string): ApiErrorKind {
  if (status >= 500) return 'server';
  const code = parseJson(errorResponseSchema, bodyText)?.code;
  return (code && ERROR_STATUS[code] === status && ERROR_KINDS[code]) || 'unexpectedResponse';
}

function parseBody<Body>(schema: ZodType<Body>, bodyText: string): Body {
  const body = parseJson(schema, bodyText);
  if (body === undefined) throw new ApiError('unexpectedResponse');
  return body;
}

function buildAuthHeaders(token: string) {
  return { Authorization: `Bearer ${token}` };
}

async function* readChunks(request: TimedRequest, body: ReadableStream<Uint8Array>) {
  const reader = body.getReader();
  try {
    while (true) {
      const { done, value } = await request.waitFor(() => reader.read());
      if (done) return;
      yield value;
    }
  } finally {
    request.close();
  }
}

export function createHttpApiClient(serverUrl: string, timeoutMs = NETWORK_TIMEOUT_MS): ApiClient {
  async function fetchResponse(request: TimedRequest, path: string, init: RequestInit) {
    const response = await request.fetchUrl(serverUrl + path, init);
    if (response.ok) return response;
    const bodyText = await request.waitFor(() => response.text());
    throw new ApiError(classifyFailure(response.status, bodyText));
  }

  async function fetchText(path: string, init: RequestInit, signal?: AbortSignal) {
    const request = new TimedRequest(timeoutMs, signal);
    try {
      const response = await fetchResponse(request, path, init);
      return await request.waitFor(() => response.text());
    } finally {
      request.close();
    }
  }

  return {
    async signIn(credentials) {
      const bodyText = await fetchText('/auth/sign-in', {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify(credentials),
      });
      return parseBody(signInResponseSchema, bodyText);
    },

    async signOut(token) {
      await fetchText('/auth/sign-out', { method: 'POST', headers: buildAuthHeaders(token) });
    },

    async listCompanies(token, signal) {
      const bodyText = await fetchText('/companies', { headers: buildAuthHeaders(token) }, signal);
      return parseBody(companyListSchema, bodyText);
    },

    async downloadSnapshot(token, companyId, signal) {
      const request = new TimedRequest(timeoutMs, signal);
      const path = `/companies/${encodeURIComponent(companyId)}/snapshot`;
      const response = await fetchResponse(request, path, { headers: buildAuthHeaders(token) });
      if (!response.body) throw new ApiError('unexpectedResponse');
      return {
        byteLength: Number(response.headers.get(UNCOMPRESSED_LENGTH_HEADER)) || null,
        chunks: readChunks(request, response.body),
      };
    },
  };
}
