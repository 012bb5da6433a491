import { appState } from './src/device/appState.js';
import { compressPhoto } from './src/device/compressPhoto.js';
import { contacts } from './src/device/contacts.js';
import { createId, hashText } from './src/device/crypto.js';
import { openDatabase } from './src/device/database.js';
import { haptics } from './src/device/haptics.js';
import { links } from './src/device/links.js';
import { location } from './src/device/location.js';
import { network } from './src/device/network.js';
import { photoFiles } from './src/device/photoFiles.js';
import { photoPicker } from './src/device/photoPicker.js';
import { screenReader } from './src/device/screenReader.js';
import { splashScreen } from './src/device/splashScreen.js';
import { tokenStore } from './src/device/tokenStore.js';
import { registerApp } from './src/registerApp.jsx';
import { createHttpBackend } from './src/services/backend/httpBackend.js';

registerApp({
  backend: createHttpBackend(process.env.EXPO_PUBLIC_API_URL),
  device: {
    appState,
    compressPhoto,
    contacts,
    createId,
    haptics,
    hashText,
    links,
    location,
    network,
    openDatabase,
    photoFiles,
    photoPicker,
    screenReader,
    splashScreen,
    tokenStore,
  },
});
