import { createContext, useContext, type PropsWithChildren } from 'react';

import type { Device } from '@/services/device/types';

const DeviceContext = createContext<Device | null>(null);

export function DeviceProvider({ device, children }: PropsWithChildren<{ device: Device }>) {
  return <DeviceContext value={device}>{children}</DeviceContext>;
}

export function useDevice(): Device {
  const device = useContext(DeviceContext);
  if (!device) throw new Error('useDevice requires a DeviceProvider ancestor');
  return device;
}
