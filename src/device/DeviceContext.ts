import { createContext } from 'react';
import { useRequiredContext } from '../hooks/useRequiredContext';
import type { Device } from './Device';

export const DeviceContext = createContext<Device | null>(null);

export function useDevice(): Device {
  return useRequiredContext(DeviceContext, 'DeviceContext');
}
