import { AxiosError, create as createAxios } from 'axios';

import { ApiError } from './ApiError';
import { adapters } from '../adapters/registry';
import { useConnectionStore } from '../stores/connectionStore';
import { endSession, useSessionStore } from '../stores/sessionStore';

const REQUEST_TIMEOUT_MS = 15_000;
const TRANSFER_INACTIVITY_TIMEOUT_MS = 30_000;
// Only the inactivity timeout cancels a request.
const TIMEOUT_CODES = [AxiosError.ETIMEDOUT, AxiosError.ERR_CANCELED];
const MAX_PAGE_SIZE = 500;

const httpClient = createAxios({
  timeout: REQUEST_TIMEOUT_MS,
  responseType: 'json',
  // A captive portal's HTML page must fail the request, not pass as the server's response.
  transitional: { clarifyTimeoutError: true, silentJSONParsing: false },
});

function addBearerToken(config) {
  const { token } = useSessionStore.getState();
  if (token) config.headers.Authorization = `Bearer ${token}`;
  return config;
}

function handleResponse(response) {
  useConnectionStore.setState({ isServerReachable: true });
  return response.data;
}

function convertError({ response, code, message }) {
  if (response?.data?.code) return new ApiError({ ...response.data, status: response.status });
  // A proxy in front of the server answers an oversized request itself.
  if (response?.status === 413) return new ApiError({ code: 'payload_too_large', status: 413 });
  return new ApiError({
    code: TIMEOUT_CODES.includes(code) ? 'timeout' : 'network_error',
    message,
  });
}

async function handleError(axiosError) {
  const error = convertError(axiosError);
  useConnectionStore.setState({ isServerReachable: Boolean(error.status) });
  const currentAuthorization = `Bearer ${useSessionStore.getState().token}`;
  if (
    error.code === 'unauthorized' &&
    axiosError.config.headers.Authorization === currentAuthorization
  ) {
    await endSession({ isExpired: true });
  }
  throw error;
}

httpClient.interceptors.request.use(addBearerToken, null, { synchronous: true });
httpClient.interceptors.response.use(handleResponse, handleError);

/** Sends a request that may take any time, as long as its bytes keep moving. */
async function transferFile(request, config, onProgress) {
  const controller = new AbortController();
  let timer = setTimeout(() => controller.abort(), TRANSFER_INACTIVITY_TIMEOUT_MS);
  let isSettled = false;

  function handleProgress({ progress = 0 }) {
    // axios throttles progress events, so the last one can arrive after a failure.
    if (isSettled) return;
    clearTimeout(timer);
    timer = setTimeout(() => controller.abort(), TRANSFER_INACTIVITY_TIMEOUT_MS);
    onProgress?.(progress);
  }

  try {
    return await request({
      ...config,
      timeout: 0,
      signal: controller.signal,
      [config.data ? 'onUploadProgress' : 'onDownloadProgress']: handleProgress,
    });
  } finally {
    isSettled = true;
    clearTimeout(timer);
  }
}

/** The body of a failed download is a JSON error. */
function parseDownloadBody(data, headers) {
  const isJson = headers['content-type'] === 'application/json';
  return isJson ? JSON.parse(new TextDecoder().decode(new Uint8Array(data))) : data;
}

/** Returns a client for one entity. Its methods resolve with the body or throw an `ApiError`. */
export function createApi(entityId) {
  function request({ headers, ...config }) {
    return httpClient.request({
      ...adapters.httpConfig,
      ...config,
      headers: { 'X-Entity-Id': entityId, ...headers },
    });
  }
  return {
    request,
    get: (url, params) => request({ method: 'GET', url, params }),
    post: (url, data) => request({ method: 'POST', url, data }),
    put: (url, data) => request({ method: 'PUT', url, data }),
    patch: (url, data) => request({ method: 'PATCH', url, data }),
    delete: (url) => request({ method: 'DELETE', url }),
    upload(url, formData, { params, onProgress }) {
      const headers = { 'Content-Type': 'multipart/form-data' };
      return transferFile(
        request,
        { method: 'POST', url, params, headers, data: formData },
        onProgress,
      );
    },
    download: (url) =>
      transferFile(request, {
        url,
        responseType: 'arraybuffer',
        transformResponse: parseDownloadBody,
      }),
  };
}

/** The client for calls that belong to no entity. */
export const userApi = createApi();

export async function fetchAllPages(api, url, params) {
  const items = [];
  let cursor;
  do {
    const page = await api.get(url, { ...params, limit: MAX_PAGE_SIZE, cursor });
    items.push(...page.items);
    cursor = page.next_cursor;
  } while (cursor);
  return items;
}
