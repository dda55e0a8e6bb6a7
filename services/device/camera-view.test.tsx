import { fireEvent, render, screen } from '@testing-library/react-native';
import { CameraView as ExpoCameraView } from 'expo-camera';

import { CameraView } from './camera-view';

jest.mock('expo-camera', () => ({ CameraView: 'CameraView' }));
jest.mock('./image-scaling', () => ({}));

it('reports a QR code once although every frame shows it', () => {
  const onQrCode = jest.fn();
  render(<CameraView onQrCode={onQrCode} />);
  const camera = screen.UNSAFE_getByType(ExpoCameraView);
  fireEvent(camera, 'barcodeScanned', { data: 'K7MP4X' });
  fireEvent(camera, 'barcodeScanned', { data: 'K7MP4X' });

  expect(onQrCode.mock.calls).toEqual([['K7MP4X']]);
});
