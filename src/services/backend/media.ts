import { AxiosError, type AxiosAdapter } from 'axios';

import { mediaTypeOf } from '@/core/wire/media';
import { TRANSFER_TIMEOUT_MS } from '@/src/config/limits';
import { withTimeout } from '@/src/utils/async';
import type { FileStore } from '../device/files.types';
import { mediaPath } from '../store/paths';
import { BackendError, type Http } from './http';

/** Has the system stream the body from the file, while axios still adds the token and reads the answer. */
function fromFile(http: Http, files: FileStore, key: string): AxiosAdapter {
  return async (config) => {
    const headers = { Authorization: String(config.headers.Authorization), 'Content-Type': mediaTypeOf(key) };
    // An upload goes on until it is aborted, whether or not anyone still waits for it.
    const waiting = new AbortController();
    const signal = AbortSignal.any([config.signal as AbortSignal, waiting.signal]);
    const sending = files.upload(mediaPath(key), http.getUri(config), headers, signal);
    const { status, body } = await withTimeout(sending, TRANSFER_TIMEOUT_MS, 'The upload took too long.')
      .catch((error: Error) => {
        throw AxiosError.from(error, AxiosError.ERR_NETWORK, config);
      })
      .finally(() => waiting.abort());
    const response = { status, statusText: '', data: body, headers: {}, config };
    if (status >= 300)
      throw new AxiosError('The upload was refused.', undefined, config, undefined, response);
    return response;
  };
}

export async function uploadMedia(http: Http, files: FileStore, key: string): Promise<void> {
  if (!(await files.exists(mediaPath(key))))
    throw new BackendError('One of its files is missing from this device.', 404);
  await http.put(`/media/${key}`, undefined, { adapter: fromFile(http, files, key) });
}

export async function downloadMedia(http: Http, files: FileStore, key: string): Promise<void> {
  const { data } = await http.get<ArrayBuffer>(`/media/${key}`, {
    responseType: 'arraybuffer',
    timeout: TRANSFER_TIMEOUT_MS,
  });
  await files.write(mediaPath(key), new Uint8Array(data));
}
