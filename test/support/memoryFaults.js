// What an interrupted call leaves on the disk, for the methods that are not atomic.
const PARTIAL_EFFECTS = {
  writeFile: (storage, path, bytes) => storage.writeFile(path, bytes.slice(0, bytes.length / 2)),
  async deleteDirectory(storage, directory) {
    const [firstName] = await storage.listFiles(directory);
    await storage.deleteFile(`${directory}/${firstName}`);
  },
};

/**
 * Wraps `storage` to record its calls and to interrupt one of them. `callNumber` counts from 1,
 * starting at the next call. `effect` is how much of that call reaches the disk: 'none', 'partial'
 * or 'complete'. `failCall` rejects that call only; `killAtCall` also rejects every later one.
 */
export function injectStorageFaults(storage) {
  const calls = [];
  let fault = null;

  async function invokeMethod(method, args) {
    const callIndex = calls.push({ method, args }) - 1;
    if (fault?.isFatal && callIndex > fault.callIndex) {
      throw new Error(`${method} was called after the process was killed`);
    }
    if (callIndex !== fault?.callIndex) return storage[method](...args);

    if (fault.effect === 'complete') await storage[method](...args);
    if (fault.effect === 'partial') await PARTIAL_EFFECTS[method]?.(storage, ...args);
    throw new Error(`Injected fault in ${method}`);
  }

  function scheduleFault(callNumber, options) {
    fault = { callIndex: calls.length + callNumber - 1, ...options };
  }

  return {
    storage: Object.fromEntries(
      Object.keys(storage).map((method) => [method, (...args) => invokeMethod(method, args)]),
    ),
    calls,
    failCall: (callNumber, effect = 'none') =>
      scheduleFault(callNumber, { effect, isFatal: false }),
    killAtCall: (callNumber, effect = 'none') =>
      scheduleFault(callNumber, { effect, isFatal: true }),
  };
}
