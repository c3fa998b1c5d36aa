import { AxiosError } from 'axios';
import type { Connectivity } from '../../src/device/Device';
import { httpClient } from '../../src/services/httpClient';
import { fakeDeviceStore } from './fakeDeviceStore';

// Airplane mode also fails every request.
httpClient.interceptors.request.use((config) => {
  if (fakeDeviceStore.getState().isOffline)
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  return config;
});

export const fakeConnectivity: Connectivity = {
  subscribe(listener) {
    listener(!fakeDeviceStore.getState().isOffline);
    return fakeDeviceStore.subscribe((state) => listener(!state.isOffline));
  },
};
