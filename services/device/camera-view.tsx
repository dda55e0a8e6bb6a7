import { CameraView as ExpoCameraView, type BarcodeScanningResult } from 'expo-camera';
import { useImperativeHandle, useRef } from 'react';

import { scaleDownImage } from './image-scaling';
import type { CameraViewProps } from './types';

/** Only one camera preview can be active, so unmount this when its screen loses focus. */
export function CameraView({ ref, style, torch, onQrCode, onReady, onError }: CameraViewProps) {
  const cameraRef = useRef<ExpoCameraView>(null);
  const lastCodeRef = useRef<string>(null);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const picture = await cameraRef.current?.takePictureAsync({ shutterSound: false });
      if (!picture) throw new Error('takePhoto requires a mounted camera');
      return scaleDownImage(picture.uri);
    },
  }));

  // The scanner reports a code for every frame that shows it.
  function handleScan({ data }: BarcodeScanningResult) {
    if (data === lastCodeRef.current) return;
    lastCodeRef.current = data;
    onQrCode?.(data);
  }

  return (
    <ExpoCameraView
      ref={cameraRef}
      style={style}
      facing="back"
      enableTorch={torch}
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={onQrCode && handleScan}
      onCameraReady={onReady}
      onMountError={({ message }) => onError?.(new Error(message))}
    />
  );
}
