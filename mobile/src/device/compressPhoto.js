import { LIMITS } from '@midrail/rules';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

/** Writes an upright JPEG within the size limit to the cache, and returns its URI. Never enlarges. */
export async function compressPhoto(sourceUri) {
  const context = ImageManipulator.manipulate(sourceUri);
  const nativeObjects = [context];
  try {
    // The picker can report a width of 0, so the decoded image is measured instead.
    let image = await context.renderAsync();
    nativeObjects.push(image);
    if (Math.max(image.width, image.height) > LIMITS.photoEdgePixels) {
      const longestEdge = image.width >= image.height ? 'width' : 'height';
      image = await context.resize({ [longestEdge]: LIMITS.photoEdgePixels }).renderAsync();
      nativeObjects.push(image);
    }
    const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: LIMITS.photoJpegQuality });
    return uri;
  } finally {
    // Full-size bitmaps would otherwise stay in native memory until garbage collection.
    nativeObjects.forEach((nativeObject) => nativeObject.release());
  }
}
