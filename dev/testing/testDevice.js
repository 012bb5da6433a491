import { createHash, randomUUID } from 'node:crypto';
import { drawPhoto } from '../sample/drawPhoto.js';
import { createSqliteConnection } from './sqliteConnection.js';

const TINY_JPEG = drawPhoto({ width: 16, height: 12 });

/** The state of a simulated phone that outlives an app launch. Tests set its fields to inject faults. */
export function createHardware(sqlite) {
  return {
    sqlite,
    tokens: new Map(),
    cacheFiles: new Map(),
    documentFiles: new Map(),
    documentDirectory: 'file:///install-1/documents',
    networkListeners: new Set(),
    appStateListeners: new Set(),
    calls: [],
    reminders: [],
    shownNotifications: [],
    notificationTapListeners: new Set(),
    notificationPermission: 'granted',
    isOnline: true,
    isDiskFull: false,
    isKeychainLocked: false,
    isCameraAllowed: true,
    position: { lat: -32.9, lng: 151.7 },
    pendingPhotoUris: [],
    /** Overrides the picker's result when set. */
    pickedUris: null,
  };
}

/** Writes a JPEG with unique bytes to the cache and returns its URI. */
export function createCacheFile(hardware) {
  const uri = `file:///cache/${randomUUID()}.jpg`;
  hardware.cacheFiles.set(uri, Buffer.concat([TINY_JPEG, Buffer.from(uri)]));
  return uri;
}

function addListener(listeners, listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

function createPhotoFiles(hardware) {
  const { cacheFiles, documentFiles } = hardware;
  return {
    async saveFile(cacheUri, fileName) {
      if (hardware.isDiskFull) throw new Error('ENOSPC: no space left on device');
      documentFiles.set(fileName, cacheFiles.get(cacheUri));
      cacheFiles.delete(cacheUri);
    },
    deleteCacheFile: async (uri) => cacheFiles.delete(uri),
    findUri: async (fileName) =>
      documentFiles.has(fileName) ? `${hardware.documentDirectory}/${fileName}` : null,
    createUploadPart: async (fileName) =>
      documentFiles.has(fileName)
        ? new File([documentFiles.get(fileName)], fileName, { type: 'image/jpeg' })
        : null,
    readBytes: async (fileName) => documentFiles.get(fileName) ?? null,
    deleteFile: async (fileName) => documentFiles.delete(fileName),
  };
}

/** Device adapters over `hardware`. `beforeStatement(sql)` is awaited before each SQLite statement. */
export function createTestDevice(hardware, beforeStatement) {
  const recordCall = (name) => async (detail) => {
    hardware.calls.push({ name, detail });
  };
  const pickUris = async () => hardware.pickedUris ?? [createCacheFile(hardware)];

  return {
    createId: randomUUID,
    hashText: async (text) => createHash('sha256').update(text).digest('hex'),
    openDatabase: async () =>
      createSqliteConnection(hardware.sqlite, async (statement) => {
        await beforeStatement?.(statement);
        if (hardware.isDiskFull && statement === 'COMMIT') throw new Error('SQLITE_FULL');
      }),
    tokenStore: {
      async readToken(userId) {
        if (hardware.isKeychainLocked) throw new Error('User interaction is not allowed');
        return hardware.tokens.get(userId) ?? null;
      },
      writeToken: async (userId, token) => hardware.tokens.set(userId, token),
      deleteToken: async (userId) => hardware.tokens.delete(userId),
    },
    network: {
      isConnected: async () => hardware.isOnline,
      subscribe: (listener) => addListener(hardware.networkListeners, listener),
    },
    appState: { subscribe: (listener) => addListener(hardware.appStateListeners, listener) },
    photoPicker: {
      requestCameraPermission: async () => hardware.isCameraAllowed,
      takePhoto: pickUris,
      pickFromGallery: pickUris,
      getPendingUris: async () => hardware.pendingPhotoUris.splice(0),
    },
    async compressPhoto(uri) {
      if (!hardware.cacheFiles.has(uri)) throw new Error(`Cannot decode ${uri}`);
      return uri;
    },
    photoFiles: createPhotoFiles(hardware),
    location: {
      requestPermission: async () => hardware.position !== null,
      getPosition: async () => hardware.position ?? Promise.reject(new Error('Location permission denied')),
    },
    notifications: {
      getPermission: async () => hardware.notificationPermission,
      requestPermission: async () => Object.assign(hardware, { notificationPermission: 'granted' }),
      showNotification: async (notification) => hardware.shownNotifications.push(notification),
      replaceReminders: async (reminders) => Object.assign(hardware, { reminders }),
      dismissNotifications: async () => hardware.shownNotifications.splice(0),
      subscribeToTaps: (listener) => addListener(hardware.notificationTapListeners, listener),
    },
    scanner: {
      requestPermission: async () => hardware.isCameraAllowed,
      hasPermission: async () => hardware.isCameraAllowed,
      ScannerView: () => null,
    },
    imageCache: { clearImages: recordCall('clearImages') },
    sharePdf: recordCall('sharePdf'),
    contacts: { requestPermission: async () => true, pickPhoneNumbers: async () => ['+61 2 5550 0100'] },
    haptics: { playStopAlert: recordCall('playStopAlert') },
    links: { dialNumber: recordCall('dialNumber'), openSettings: recordCall('openSettings') },
    screenReader: { announceText: recordCall('announceText'), focusElement: recordCall('focusElement') },
    splashScreen: { hide: recordCall('hideSplashScreen') },
  };
}
