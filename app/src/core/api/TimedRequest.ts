import { throwIfAborted } from '../abort';
import { ApiError } from './ApiError';

/** One HTTP request whose timeout counts only the time spent waiting on the network. */
export class TimedRequest {
  private readonly controller = new AbortController();
  private readonly callerSignal: AbortSignal | undefined;
  private remainingMs: number;
  private rejectPendingWait: (() => void) | undefined;

  constructor(timeoutMs: number, callerSignal?: AbortSignal) {
    this.remainingMs = timeoutMs;
    this.callerSignal = callerSignal;
    callerSignal?.addEventListener('abort', this.close);
  }

  /** Releases the connection. Call it once the body is read or abandoned. */
  readonly close = (): void => {
    this.callerSignal?.removeEventListener('abort', this.close);
    this.controller.abort();
    this.rejectPendingWait?.();
  };

  fetchUrl(url: string, init: RequestInit): Promise<Response> {
    return this.waitFor(() => fetch(url, { ...init, signal: this.controller.signal }));
  }

  async waitFor<Result>(networkOperation: () => Promise<Result>): Promise<Result> {
    throwIfAborted(this.callerSignal);
    const startTime = performance.now();
    const timer = setTimeout(this.close, Math.max(this.remainingMs, 0));
    try {
      // On iOS, expo/fetch can leave a read pending after an abort, so `close` rejects the wait.
      return await new Promise<Result>((resolve, reject) => {
        this.rejectPendingWait = reject;
        networkOperation().then(resolve, reject);
      });
    } catch {
      // expo/fetch reports an abort as a network error, so only the signals tell them apart.
      throwIfAborted(this.callerSignal);
      throw new ApiError(this.controller.signal.aborted ? 'timeout' : 'offline');
    } finally {
      clearTimeout(timer);
      this.remainingMs -= performance.now() - startTime;
    }
  }
}
