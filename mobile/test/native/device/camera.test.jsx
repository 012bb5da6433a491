import { expect, jest, test } from '@jest/globals';
import { render } from '@testing-library/react-native';
import { Camera, CameraView } from 'expo-camera';
import { ImageManipulator } from 'expo-image-manipulator';
import { getPendingResultAsync, launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { compressPhoto } from '../../../src/device/compressPhoto.js';
import { photoPicker } from '../../../src/device/photoPicker.js';
import { scanner } from '../../../src/device/scanner.jsx';

jest.mock('expo-image-picker');
jest.mock('expo-camera', () => ({
  Camera: { requestCameraPermissionsAsync: jest.fn() },
  CameraView: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

function mockDecodedImage(width, height) {
  const image = {
    width,
    height,
    release: jest.fn(),
    saveAsync: jest.fn(async () => ({ uri: 'file:///cache/out.jpg' })),
  };
  const context = { resize: jest.fn().mockReturnThis(), renderAsync: async () => image, release: jest.fn() };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { context, image };
}

test.each([
  [4000, 3000, [[{ width: 1600 }]]],
  [3000, 4000, [[{ height: 1600 }]]],
  [1600, 900, []],
])('a %i by %i photo is limited to 1600 px on its longest edge', async (width, height, resizeCalls) => {
  const { context } = mockDecodedImage(width, height);
  await compressPhoto('file:///cache/in.heic');
  expect(context.resize.mock.calls).toEqual(resizeCalls);
});

test('a photo is saved as a JPEG of quality 0.7, and its bitmap is released', async () => {
  const { image } = mockDecodedImage(800, 600);
  expect(await compressPhoto('file:///cache/in.png')).toBe('file:///cache/out.jpg');
  expect(image.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.7 });
  expect(image.release).toHaveBeenCalled();
});

test('the gallery offers only images, up to the free slots', async () => {
  launchImageLibraryAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: 'a', width: 0 }, { uri: 'b' }],
  });
  expect(await photoPicker.pickFromGallery(3)).toEqual(['a', 'b']);
  expect(launchImageLibraryAsync).toHaveBeenCalledWith(
    expect.objectContaining({ mediaTypes: ['images'], allowsMultipleSelection: true, selectionLimit: 3 }),
  );
});

test('a cancelled camera gives no photo', async () => {
  launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await photoPicker.takePhoto()).toEqual([]);
});

test.each([
  [null, []],
  [{ code: 'E_FAILED', message: 'Failed' }, []],
  [{ canceled: false, assets: [{ uri: 'a' }] }, ['a']],
])('the pending result %j gives the photos %j', async (result, uris) => {
  getPendingResultAsync.mockResolvedValue(result);
  expect(await photoPicker.getPendingUris()).toEqual(uris);
});

test('the scanner reads only QR codes, and reports their text', () => {
  const onScan = jest.fn();
  render(<scanner.ScannerView isTorchOn onScan={onScan} />);
  const [props] = CameraView.mock.lastCall;
  props.onBarcodeScanned({ type: 'qr', data: 'TANK-1' });
  expect(props).toMatchObject({ enableTorch: true, barcodeScannerSettings: { barcodeTypes: ['qr'] } });
  expect(onScan).toHaveBeenCalledWith('TANK-1');
});

test('a denied camera permission is false', async () => {
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted: false, status: 'denied' });
  expect(await scanner.requestPermission()).toBe(false);
});
