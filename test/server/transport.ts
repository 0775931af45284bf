import axios, {type AxiosAdapter, AxiosError} from 'axios';

import type {SessionOptions} from '@/sync';
import type {NetworkStatus} from '@/types/services';

export type Transport = Pick<
  SessionOptions,
  'serverUrl' | 'adapter' | 'createSocket'
>;

/** `transport` as one device sees it: requests fail while its `network` is offline. */
export function connectThroughNetwork(
  {serverUrl, adapter, createSocket}: Transport,
  network: NetworkStatus,
): Transport {
  const sendRequest = adapter ?? axios.getAdapter('http');
  const sendIfOnline: AxiosAdapter = config =>
    network.isOnline()
      ? sendRequest(config)
      : Promise.reject(
          new AxiosError('Network Error', AxiosError.ERR_NETWORK, config),
        );
  return {serverUrl, adapter: sendIfOnline, createSocket};
}
