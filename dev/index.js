import { appState } from '@midrail/mobile/src/device/appState.js';
import { compressPhoto } from '@midrail/mobile/src/device/compressPhoto.js';
import { createId, hashText } from '@midrail/mobile/src/device/crypto.js';
import { location } from '@midrail/mobile/src/device/location.js';
import { network } from '@midrail/mobile/src/device/network.js';
import { photoPicker } from '@midrail/mobile/src/device/photoPicker.js';
import { splashScreen } from '@midrail/mobile/src/device/splashScreen.js';
import { registerApp } from '@midrail/mobile/src/registerApp.jsx';
import { createHttpBackend } from '@midrail/mobile/src/services/backend/httpBackend.js';
import { openDatabase } from './browser/database.js';
import { contacts, haptics, links, screenReader } from './browser/hardware.js';
import { photoFiles, tokenStore } from './browser/storage.js';

registerApp({
  backend: createHttpBackend(new URL(process.env.EXPO_PUBLIC_API_URL, window.location.origin).href),
  device: {
    // The real adapters that work in a browser.
    appState,
    compressPhoto,
    createId,
    hashText,
    location,
    network,
    photoPicker,
    splashScreen,
    // Stand-ins for the rest.
    contacts,
    haptics,
    links,
    openDatabase,
    photoFiles,
    screenReader,
    tokenStore,
  },
});

navigator.serviceWorker?.register('/serviceWorker.js');
