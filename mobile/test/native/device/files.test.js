import { beforeEach, expect, jest, test } from '@jest/globals';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { photoFiles } from '../../../src/device/photoFiles.js';
import { sharePdf } from '../../../src/device/sharePdf.js';

const mockExistingUris = new Set();

jest.mock('expo-print');
jest.mock('expo-sharing');
// Like the native classes, these throw on a missing source or parent, and on an existing destination.
jest.mock('expo-file-system', () => {
  class Entry {
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join('/');
    }
    get exists() {
      return mockExistingUris.has(this.uri);
    }
    create({ idempotent } = {}) {
      if (this.exists && !idempotent) throw new Error(`${this.uri} already exists`);
      mockExistingUris.add(this.uri);
    }
    delete() {
      if (!mockExistingUris.delete(this.uri)) throw new Error(`${this.uri} does not exist`);
    }
    async move(destination, { overwrite } = {}) {
      if (!mockExistingUris.has(destination.uri.replace(/\/[^/]+$/, '')))
        throw new Error('No parent directory');
      destination.create({ idempotent: overwrite });
      this.delete();
    }
  }
  return {
    File: Entry,
    Directory: Entry,
    Paths: { document: new Entry('file:///documents'), cache: new Entry('file:///cache') },
  };
});

beforeEach(() => {
  mockExistingUris.clear();
  mockExistingUris.add('file:///cache').add('file:///cache/new');
});

test('a photo is moved from the cache to the documents directory', async () => {
  await photoFiles.saveFile('file:///cache/new', 'a.jpg');
  expect(await photoFiles.findUri('a.jpg')).toBe('file:///documents/photos/a.jpg');
  expect(mockExistingUris.has('file:///cache/new')).toBe(false);
});

test("an upload part has the shape that React Native's FormData sends as a file", async () => {
  await photoFiles.saveFile('file:///cache/new', 'a.jpg');
  expect(await photoFiles.createUploadPart('a.jpg')).toEqual({
    uri: 'file:///documents/photos/a.jpg',
    name: 'a.jpg',
    type: 'image/jpeg',
  });
});

test('a missing photo is null, and deleting it is not an error', async () => {
  await photoFiles.deleteFile('gone.jpg');
  expect([await photoFiles.createUploadPart('gone.jpg'), await photoFiles.readBytes('gone.jpg')]).toEqual([
    null,
    null,
  ]);
});

test("the picker's copy is deleted only if it is in the cache", async () => {
  mockExistingUris.add('file:///gallery/original');
  await photoFiles.deleteCacheFile('file:///cache/new');
  await photoFiles.deleteCacheFile('file:///gallery/original');
  expect([...mockExistingUris]).toEqual(['file:///cache', 'file:///gallery/original']);
});

test('a PDF is shared under its name, replacing an earlier one', async () => {
  mockExistingUris.add('file:///cache/check.pdf');
  printToFileAsync.mockResolvedValue({ uri: 'file:///cache/new', numberOfPages: 1 });
  await sharePdf({ html: '<p>Record</p>', fileName: 'check.pdf' });
  expect(printToFileAsync).toHaveBeenCalledWith(expect.objectContaining({ html: '<p>Record</p>' }));
  expect(shareAsync).toHaveBeenCalledWith('file:///cache/check.pdf', {
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
  });
});
