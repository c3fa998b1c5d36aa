import { useEffect, useState } from 'react';
import { useDevice } from '../../device/DeviceContext';
import { useOnForeground } from '../../hooks/useOnForeground';

/** Asks once, and checks again on return from the system settings. Null while the answer is pending. */
export function useCameraPermission(): boolean | null {
  const { camera } = useDevice();
  const [isGranted, setIsGranted] = useState<boolean | null>(null);
  useEffect(() => void camera.requestPermission().then(setIsGranted), [camera]);
  useOnForeground(() => void camera.hasPermission().then(setIsGranted));
  return isGranted;
}
