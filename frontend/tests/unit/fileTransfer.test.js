import { AxiosError, CanceledError } from 'axios';

import { registerAdapters } from '../../src/adapters/registry';
import { createApi } from '../../src/api/client';

/** Starts an upload that the server never answers. */
function startUpload() {
  const adapter = jest.fn(
    ({ signal }) =>
      new Promise((_resolve, reject) =>
        signal.addEventListener('abort', () => reject(new CanceledError())),
      ),
  );
  registerAdapters({ httpConfig: { adapter } });
  const result = createApi()
    .upload('/documents', new FormData(), {})
    .catch((error) => error);
  return { result, config: adapter.mock.lastCall[0] };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('times an upload out after 30 s without progress', async () => {
  const { result } = startUpload();

  jest.advanceTimersByTime(30_000);

  expect(await result).toMatchObject({ code: 'timeout', isTransient: true });
});

it('continues a slow upload while it makes progress', () => {
  const { config } = startUpload();

  jest.advanceTimersByTime(29_000);
  config.onUploadProgress({ progress: 0.5 });
  jest.advanceTimersByTime(29_000);

  expect(config.signal.aborted).toBe(false);
});

it('reads the reason code of a failed download', async () => {
  const response = {
    status: 404,
    headers: { 'content-type': 'application/json' },
    data: Uint8Array.from(Buffer.from('{"code": "not_found"}')).buffer,
  };
  const adapter = (config) => Promise.reject(new AxiosError('404', null, config, null, response));
  registerAdapters({ httpConfig: { adapter } });

  await expect(createApi().download('/file')).rejects.toMatchObject({ code: 'not_found' });
});
