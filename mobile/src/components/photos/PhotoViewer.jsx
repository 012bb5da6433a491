import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { Modal, View } from 'react-native';
import { COLORS, PAGE_PADDING } from '../../constants/theme.js';
import { useServices } from '../../context/ServicesContext.js';
import { AppText, Button, Column, IconButton, layoutStyles, Row, ScreenFrame } from '../common/index.js';
import { PhotoImage } from './PhotoImage.jsx';

function RemoveControl({ photoId, onRemove }) {
  const { photoEvidence } = useServices();
  const [isConfirming, setIsConfirming] = useState(false);
  if (photoEvidence.isStopEvidence(photoId)) {
    return (
      <AppText color={COLORS.inverse} isCentered>
        This photo is evidence for a stop and cannot be removed.
      </AppText>
    );
  }
  if (!isConfirming) {
    return (
      <Button
        label="Remove photo"
        icon="trash-2"
        variant="dangerInverse"
        onPress={() => setIsConfirming(true)}
      />
    );
  }
  return (
    <>
      <Button label="Yes, remove it" variant="danger" onPress={onRemove} />
      <Button label="Keep it" variant="secondary" onPress={() => setIsConfirming(false)} />
    </>
  );
}

/** Shows one photo full screen. `onStep(offset)` moves through the others. */
export function PhotoViewer({ photo, onStep, onRemove, onClose }) {
  const header = (
    <Row>
      <AppText role="heading" size={16} weight="semiBold" color={COLORS.inverse} style={layoutStyles.fill}>
        {photo.label}
      </AppText>
      {onStep && <IconButton label="Previous photo" icon="chevron-left" onPress={() => onStep(-1)} />}
      {onStep && <IconButton label="Next photo" icon="chevron-right" onPress={() => onStep(1)} />}
      <IconButton label="Close" icon="x" onPress={onClose} />
    </Row>
  );
  return (
    <Modal statusBarTranslucent navigationBarTranslucent aria-label={photo.label} onRequestClose={onClose}>
      <StatusBar style="light" />
      <ScreenFrame header={header} backgroundColor={COLORS.text}>
        <View key={photo.photoId} style={layoutStyles.fill}>
          <PhotoImage {...photo} contentFit="contain" />
          {onRemove && (
            <Column style={{ padding: PAGE_PADDING }}>
              <RemoveControl photoId={photo.photoId} onRemove={onRemove} />
            </Column>
          )}
        </View>
      </ScreenFrame>
    </Modal>
  );
}
