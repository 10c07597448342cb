import { expect, onTestFinished, test, vi } from 'vitest';
import { createTimeStore, trackTime } from './timeStore';

function startTracking(localTime) {
  vi.useFakeTimers({ now: new Date(localTime) });
  onTestFinished(() => vi.useRealTimers());
  const store = createTimeStore(Date);
  const subscribeToResume = vi.fn();
  trackTime(store, Date, { subscribeToResume });
  return { store, emitResume: subscribeToResume.mock.calls[0][0] };
}

test('the time is read again at midnight', () => {
  const { store } = startTracking('2026-10-15T23:59:45');
  vi.advanceTimersByTime(15_000);
  expect(store.getState().now).toBe(Date.parse('2026-10-16T00:00'));
});

test('the time is read again on resume', () => {
  const { store, emitResume } = startTracking('2026-10-15T18:00');
  vi.setSystemTime('2026-10-17T09:00');
  emitResume();
  expect(store.getState().now).toBe(Date.parse('2026-10-17T09:00'));
});
