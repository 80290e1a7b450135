/** The phone's network as the tests control it. Requests go to the real server. */
import { AxiosError, getAdapter } from 'axios';
import NodeFormData from 'form-data';

import { readLocalFile } from './files';

const listeners = new Set();
let isConnected = true;
let interceptRequest = null;

export const netInfoMock = {
  configure() {},
  refresh() {
    listeners.forEach((listener) => listener({ isConnected }));
  },
  addEventListener(listener) {
    listeners.add(listener);
    listener({ isConnected });
    return () => listeners.delete(listener);
  },
};

/** With `isSilent`, the app gets no event, as when it is in the background. */
export function setConnected(newIsConnected, { isSilent = false } = {}) {
  isConnected = newIsConnected;
  if (!isSilent) netInfoMock.refresh();
}

/** Routes each request through `interceptor(config, sendRequest)`, until it is set to null. */
export function setRequestInterceptor(interceptor) {
  interceptRequest = interceptor;
}

export function createNetworkError(config) {
  return new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
}

/** Reads the `uri` parts of React Native's `FormData`, as the phone's networking module does. */
function encodeFormData(config) {
  if (!(config.data instanceof FormData)) return config;
  const form = new NodeFormData();
  for (const { fieldName, uri, name, type } of config.data.getParts()) {
    form.append(fieldName, readLocalFile(uri), {
      filename: encodeURIComponent(name),
      contentType: type,
    });
  }
  // With upload progress, axios never ends the request of a streamed form, and its socket stays open.
  return { ...config, data: form.getBuffer(), headers: config.headers.concat(form.getHeaders()) };
}

/** An axios adapter: jest-expo has no working XMLHttpRequest. */
export async function sendTestRequest(config) {
  if (!isConnected) throw createNetworkError(config);
  const sendRequest = () => getAdapter('http')(encodeFormData(config));
  return interceptRequest ? interceptRequest(config, sendRequest) : sendRequest();
}
