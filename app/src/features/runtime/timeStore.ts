import { createStore } from 'zustand/vanilla';
import type { AppLifecycle, Clock, Unsubscribe } from '../../core/services';

const MILLISECONDS_PER_MINUTE = 60_000;

export function createTimeStore(clock: Clock) {
  return createStore(() => ({ now: clock.now() }));
}

/** Updates `store` on resume and at the start of every minute, which includes local midnight. */
export function trackTime(
  store: ReturnType<typeof createTimeStore>,
  clock: Clock,
  appLifecycle: AppLifecycle,
): Unsubscribe {
  let timer: ReturnType<typeof setTimeout> | undefined;
  function updateTime() {
    const now = clock.now();
    store.setState({ now });
    clearTimeout(timer);
    timer = setTimeout(updateTime, MILLISECONDS_PER_MINUTE - (now % MILLISECONDS_PER_MINUTE));
  }

  updateTime();
  const unsubscribe = appLifecycle.subscribeToResume(updateTime);
  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}
