import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { NETWORK_TIMEOUT_MS } from './httpApiClient';
import { TimedRequest } from './TimedRequest';

beforeEach(() => {
  vi.useFakeTimers();
  vi.stubGlobal(
    'fetch',
    (_url, { signal, delayMs }) =>
      new Promise((resolve, reject) => {
        setTimeout(resolve, delayMs, 'response');
        signal.addEventListener('abort', reject);
      }),
  );
});
afterEach(() => vi.useRealTimers().unstubAllGlobals());

async function sendWithDelay(request, delayMs) {
  const outcome = request.fetchUrl('', { delayMs }).catch((error) => error.kind);
  await vi.advanceTimersByTimeAsync(delayMs);
  return outcome;
}

test('waits on the network add up to the 60-second timeout', async () => {
  const request = new TimedRequest(NETWORK_TIMEOUT_MS);
  expect(await sendWithDelay(request, 59_000)).toBe('response');
  expect(await sendWithDelay(request, 2_000)).toBe('timeout');
});

test('time between waits does not count', async () => {
  const request = new TimedRequest(NETWORK_TIMEOUT_MS);
  await sendWithDelay(request, 1_000);
  await vi.advanceTimersByTimeAsync(600_000);
  expect(await sendWithDelay(request, 58_000)).toBe('response');
});

test('an operation that ignores the abort still times out', async () => {
  const outcome = new TimedRequest(NETWORK_TIMEOUT_MS)
    .waitFor(() => new Promise(vi.fn()))
    .catch((error) => error.kind);
  await vi.advanceTimersByTimeAsync(NETWORK_TIMEOUT_MS);
  expect(await outcome).toBe('timeout');
});
