import { appState } from './src/device/appState.js';
import { backgroundSync } from './src/device/backgroundSync.js';
import { compressPhoto } from './src/device/compressPhoto.js';
import { contacts } from './src/device/contacts.js';
import { createId, hashText } from './src/device/crypto.js';
import { openDatabase } from './src/device/database.js';
import { haptics } from './src/device/haptics.js';
import { imageCache } from './src/device/imageCache.js';
import { links } from './src/device/links.js';
import { location } from './src/device/location.js';
import { network } from './src/device/network.js';
import { notifications } from './src/device/notifications.js';
import { photoFiles } from './src/device/photoFiles.js';
import { photoPicker } from './src/device/photoPicker.js';
import { scanner } from './src/device/scanner.jsx';
import { screenReader } from './src/device/screenReader.js';
import { sharePdf } from './src/device/sharePdf.js';
import { splashScreen } from './src/device/splashScreen.js';
import { tokenStore } from './src/device/tokenStore.js';
import { registerApp } from './src/registerApp.jsx';
import { createHttpBackend } from './src/services/backend/httpBackend.js';

registerApp({
  backend: createHttpBackend(process.env.EXPO_PUBLIC_API_URL),
  device: {
    appState,
    backgroundSync,
    compressPhoto,
    contacts,
    createId,
    haptics,
    hashText,
    imageCache,
    links,
    location,
    network,
    notifications,
    openDatabase,
    photoFiles,
    photoPicker,
    scanner,
    screenReader,
    sharePdf,
    splashScreen,
    tokenStore,
  },
});
