import { appState } from '@midrail/mobile/src/device/appState.js';
import { compressPhoto } from '@midrail/mobile/src/device/compressPhoto.js';
import { createId, hashText } from '@midrail/mobile/src/device/crypto.js';
import { imageCache } from '@midrail/mobile/src/device/imageCache.js';
import { location } from '@midrail/mobile/src/device/location.js';
import { network } from '@midrail/mobile/src/device/network.js';
import { photoPicker } from '@midrail/mobile/src/device/photoPicker.js';
import { scanner } from '@midrail/mobile/src/device/scanner.jsx';
import { splashScreen } from '@midrail/mobile/src/device/splashScreen.js';
import { registerApp } from '@midrail/mobile/src/registerApp.jsx';
import { createHttpBackend } from '@midrail/mobile/src/services/backend/httpBackend.js';
import { prepareZXingModule } from 'barcode-detector';
import { Asset } from 'expo-asset';
import qrDecoder from 'zxing-wasm/reader/zxing_reader.wasm';
import { openDatabase } from './browser/database.js';
import { backgroundSync, contacts, haptics, links, screenReader, sharePdf } from './browser/hardware.js';
import { notifications } from './browser/notifications.js';
import { photoFiles, tokenStore } from './browser/storage.js';

// Without this, the browser's QR decoder would load from a CDN.
prepareZXingModule({ overrides: { locateFile: () => Asset.fromModule(qrDecoder).uri } });

registerApp({
  backend: createHttpBackend(new URL(process.env.EXPO_PUBLIC_API_URL, window.location.origin).href),
  device: {
    // The real adapters that work in a browser.
    appState,
    compressPhoto,
    createId,
    hashText,
    imageCache,
    location,
    network,
    photoPicker,
    scanner,
    splashScreen,
    // Stand-ins for the rest.
    backgroundSync,
    contacts,
    haptics,
    links,
    notifications,
    openDatabase,
    photoFiles,
    screenReader,
    sharePdf,
    tokenStore,
  },
});

navigator.serviceWorker?.register('/serviceWorker.js');
