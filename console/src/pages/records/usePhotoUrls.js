import { useQueries } from '@tanstack/react-query';
import { fetchBlob } from '../../lib/api.js';

// A data URL, unlike an object URL, is freed along with its cache entry.
function convertToDataUrl(blob) {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.addEventListener('load', () => resolve(reader.result));
    reader.addEventListener('error', () => reject(reader.error));
    reader.readAsDataURL(blob);
  });
}

/** Downloads a record's uploaded `photos`. In `photoUrls`, an id maps to undefined while loading and null on failure. */
export function usePhotoUrls(photos) {
  const uploadedPhotos = photos.filter((photo) => photo.remotePath);
  const queries = useQueries({
    queries: uploadedPhotos.map(({ remotePath }) => ({
      queryKey: [remotePath],
      queryFn: ({ signal }) => fetchBlob(remotePath, signal).then(convertToDataUrl),
      staleTime: Infinity,
    })),
  });
  const entries = queries.map(({ data, isError }, index) => [
    uploadedPhotos[index].id,
    isError ? null : data,
  ]);
  return { photoUrls: Object.fromEntries(entries), isLoading: queries.some((query) => query.isPending) };
}
