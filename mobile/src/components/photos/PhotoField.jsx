import { LIMITS, PHOTO_LIMIT_MESSAGE } from '@midrail/rules';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useServices } from '../../context/ServicesContext.js';
import { useAction } from '../../hooks/useAction.js';
import { CameraDeniedError } from '../../services/checks/photoEvidence.js';
import { Button, ErrorNotice, Notice, Row } from '../common/index.js';
import { PhotoStrip } from './PhotoStrip.jsx';

// The sources appear in place, not in a sheet: iOS can drop a picker that opens while a modal closes.
function AddPhotoControl({ photoCount, isBusy, onOpen, onSelectSource }) {
  const [isChoosingSource, setIsChoosingSource] = useState(false);

  function showSources() {
    setIsChoosingSource(!isBusy);
    onOpen?.();
  }

  function selectSource(source) {
    setIsChoosingSource(false);
    onSelectSource(source);
  }

  if (photoCount >= LIMITS.photosPerAnswer) return <Notice tone="neutral" message={PHOTO_LIMIT_MESSAGE} />;
  if (isChoosingSource) {
    return (
      <Row gap={12} isWrapping>
        <Button
          label="Camera"
          icon="camera"
          variant="secondary"
          style={styles.source}
          onPress={() => selectSource('camera')}
        />
        <Button
          label="Gallery"
          icon="image"
          variant="secondary"
          style={styles.source}
          onPress={() => selectSource('gallery')}
        />
      </Row>
    );
  }
  return (
    <Button
      label="Add photo"
      detail={`${photoCount} of ${LIMITS.photosPerAnswer}`}
      icon="camera"
      variant="secondary"
      isBusy={isBusy}
      onPress={showSources}
    />
  );
}

/** The photos of `target` (an answer or a stop), with the means to add and remove them. */
export function PhotoField({ target, photoIds, onOpen }) {
  const { photoEvidence, device } = useServices();
  const addition = useAction((source) => photoEvidence.addPhotos(target, source));
  const removal = useAction((photoId) => photoEvidence.removePhoto(target, photoId));
  const settingsAction = { label: 'Open settings', onPress: device.links.openSettings };

  return (
    <>
      <PhotoStrip photoIds={photoIds} onRemove={removal.run} />
      <ErrorNotice
        message={addition.errorMessage ?? removal.errorMessage}
        action={addition.error instanceof CameraDeniedError && settingsAction}
      />
      <AddPhotoControl
        photoCount={photoIds.length}
        isBusy={addition.isRunning}
        onOpen={onOpen}
        onSelectSource={addition.run}
      />
    </>
  );
}

const styles = StyleSheet.create({ source: { flexGrow: 1 } });
