import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';

import type { CameraViewProps } from '@/services/device/types';

/** Shows the webcam. It has no torch and scans no codes. */
export function CameraView({ ref, style, onReady, onError }: CameraViewProps) {
  const videoRef = useRef<HTMLVideoElement>(null);
  const reportError = useEffectEvent((error: Error) => onError?.(error));

  useEffect(() => {
    const opening = navigator.mediaDevices.getUserMedia({ video: true }).then((stream) => {
      if (videoRef.current) videoRef.current.srcObject = stream;
      return stream.getTracks();
    });
    opening.catch((error: Error) => reportError(error));
    return () => {
      opening.then((tracks) => tracks.forEach((track) => track.stop())).catch(() => undefined);
    };
  }, []);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const video = videoRef.current;
      if (!video) throw new Error('takePhoto requires a mounted camera');
      const { videoWidth: width, videoHeight: height } = video;
      const canvas = new OffscreenCanvas(width, height);
      canvas.getContext('2d')?.drawImage(video, 0, 0);
      const blob = await canvas.convertToBlob({ type: 'image/jpeg' });
      return { uri: URL.createObjectURL(blob), width, height };
    },
  }));

  return (
    <View style={style}>
      <video
        ref={videoRef}
        aria-hidden
        autoPlay
        muted
        onPlaying={() => onReady?.()}
        style={{ position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' }}
      />
    </View>
  );
}
