import { getPhotoAbsence } from '@midrail/rules';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { COLORS, RADII } from '../../constants/theme.js';
import { Row, Touchable } from '../common/index.js';
import { PhotoImage } from './PhotoImage.jsx';
import { PhotoViewer } from './PhotoViewer.jsx';

/** Thumbnails that open a viewer. `record` says which photos the server lacks; `onRemove` allows removal. */
export function PhotoStrip({ photoIds, record, onRemove }) {
  const [viewedIndex, setViewedIndex] = useState(null);
  if (photoIds.length === 0) return null;

  const photos = photoIds.map((photoId, index) => ({
    photoId,
    label: `Photo ${index + 1} of ${photoIds.length}`,
    absence: record && getPhotoAbsence(record, photoId),
  }));
  const viewedPhoto = photos[viewedIndex];
  const closeViewer = () => setViewedIndex(null);
  const stepViewer = (offset) => setViewedIndex((viewedIndex + offset + photos.length) % photos.length);

  function removeViewedPhoto() {
    closeViewer();
    onRemove(viewedPhoto.photoId);
  }

  return (
    <Row isWrapping>
      {photos.map((photo, index) => (
        <Touchable key={photo.photoId} style={styles.thumbnail} onPress={() => setViewedIndex(index)}>
          <PhotoImage {...photo} />
        </Touchable>
      ))}
      {viewedPhoto && (
        <PhotoViewer
          photo={viewedPhoto}
          onStep={photos.length > 1 && stepViewer}
          onRemove={onRemove && removeViewedPhoto}
          onClose={closeViewer}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: 72,
    height: 72,
    overflow: 'hidden',
    borderRadius: RADII.field,
    backgroundColor: COLORS.fill,
  },
});
