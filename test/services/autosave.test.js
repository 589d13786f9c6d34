import { AUTOSAVE_DELAY_MS } from '../../src/constants/limits.js';
import { AUTOSAVE_RETRY_DELAY_MS, createAutosave } from '../../src/services/autosave.js';

jest.useFakeTimers();

function createChangedAutosave() {
  const callbacks = { save: jest.fn(), isIdle: jest.fn(() => true), onError: jest.fn() };
  const autosave = createAutosave(callbacks);
  autosave.markChanged();
  return { autosave, ...callbacks };
}

afterEach(() => jest.clearAllTimers());

test('saves once the delay has passed', async () => {
  const { save } = createChangedAutosave();

  await jest.advanceTimersByTimeAsync(AUTOSAVE_DELAY_MS);

  expect(save).toHaveBeenCalledTimes(1);
});

test('restarts the delay at each change', async () => {
  const { autosave, save } = createChangedAutosave();

  await jest.advanceTimersByTimeAsync(AUTOSAVE_DELAY_MS - 1);
  autosave.markChanged();
  await jest.advanceTimersByTimeAsync(AUTOSAVE_DELAY_MS - 1);

  expect(save).not.toHaveBeenCalled();
});

test('defers the save until isIdle is true', async () => {
  const { save, isIdle } = createChangedAutosave();
  isIdle.mockReturnValueOnce(false);

  await jest.advanceTimersByTimeAsync(AUTOSAVE_DELAY_MS);
  expect(save).not.toHaveBeenCalled();

  await jest.advanceTimersByTimeAsync(AUTOSAVE_DELAY_MS);
  expect(save).toHaveBeenCalledTimes(1);
});

test('two flushes of one change save once', async () => {
  const { autosave, save } = createChangedAutosave();

  await Promise.all([autosave.flush(), autosave.flush()]);

  expect(save).toHaveBeenCalledTimes(1);
});

test('a change during a save gets its own save', async () => {
  const { autosave, save } = createChangedAutosave();
  save.mockImplementationOnce(async () => {
    await Promise.resolve();
    autosave.markChanged();
  });

  await jest.advanceTimersByTimeAsync(2 * AUTOSAVE_DELAY_MS);

  expect(save).toHaveBeenCalledTimes(2);
});

test('flush resolves to false if the save fails', async () => {
  const { autosave, save } = createChangedAutosave();
  save.mockRejectedValue(new Error('write failed'));

  expect(await autosave.flush()).toBe(false);
});

test('retries a failed save without a further change', async () => {
  const { save } = createChangedAutosave();
  save.mockRejectedValueOnce(new Error('write failed'));

  await jest.advanceTimersByTimeAsync(AUTOSAVE_DELAY_MS + AUTOSAVE_RETRY_DELAY_MS);

  expect(save).toHaveBeenCalledTimes(2);
});

test('reports a series of failures once', async () => {
  const { save, onError } = createChangedAutosave();
  save.mockRejectedValue(new Error('write failed'));

  await jest.advanceTimersByTimeAsync(5 * AUTOSAVE_RETRY_DELAY_MS);

  expect(onError).toHaveBeenCalledTimes(1);
});

test('saves nothing after dispose', async () => {
  const { autosave, save } = createChangedAutosave();

  autosave.dispose();
  await autosave.flush();

  expect(save).not.toHaveBeenCalled();
});
