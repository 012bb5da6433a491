import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

// Full quality here, because `compressPhoto` encodes once.
const OPTIONS = { mediaTypes: ['images'], quality: 1 };

// `assets` is null when cancelled. A pending result can also be null or an error object.
const listUris = (result) => result?.assets?.map((asset) => asset.uri) ?? [];

export const photoPicker = {
  requestCameraPermission: async () => (await requestCameraPermissionsAsync()).granted,
  takePhoto: async () => listUris(await launchCameraAsync(OPTIONS)),
  // The system gallery picker needs no permission.
  pickFromGallery: async (selectionLimit) =>
    listUris(
      await launchImageLibraryAsync({
        ...OPTIONS,
        allowsMultipleSelection: selectionLimit > 1,
        selectionLimit,
      }),
    ),
  getPendingUris: async () => listUris(await getPendingResultAsync()),
};
