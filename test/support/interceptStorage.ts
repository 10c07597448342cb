/** Wraps `databaseFile` so that its `beforeCall` hook runs before every storage call. */
export function interceptStorage(databaseFile) {
  const intercept =
    (method) =>
    async (...args) => {
      intercepted.beforeCall?.();
      return method(...args);
    };
  const intercepted = {
    ...databaseFile,
    beforeCall: null,
    delete: intercept(databaseFile.delete),
    async open() {
      const methods = Object.entries(await databaseFile.open());
      return Object.fromEntries(methods.map(([name, method]) => [name, intercept(method)]));
    },
  };
  return intercepted;
}

/** Returns a `beforeCall` hook that fails the calls numbered `first` to `last`, from zero. */
export function createFailingHook(first, last = Infinity, message = 'disk I/O error') {
  function failCall() {
    const callIndex = failCall.callCount++;
    if (callIndex >= first && callIndex <= last) throw new Error(message);
  }
  failCall.callCount = 0;
  return failCall;
}
