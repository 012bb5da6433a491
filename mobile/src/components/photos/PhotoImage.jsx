import { PHOTO_ABSENCE_LABELS } from '@midrail/rules';
import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { COLORS } from '../../constants/theme.js';
import { useServices } from '../../context/ServicesContext.js';
import { TextScaleLimit } from '../../context/TextScaleContext.jsx';
import { useQuery } from '../../hooks/useQuery.js';
import { AppText, Icon, layoutStyles } from '../common/index.js';

function Placeholder({ icon, label }) {
  return (
    <View style={styles.placeholder}>
      <Icon name={icon} color={COLORS.secondary} />
      <TextScaleLimit maxScale={1}>
        <AppText size={12} weight="medium" color={COLORS.secondary} isCentered>
          {label}
        </AppText>
      </TextScaleLimit>
    </View>
  );
}

/** Fills its parent with the photo, or says why it cannot. `absence` is 'lost', 'pending' or null. */
export function PhotoImage({ photoId, label, absence, contentFit = 'cover' }) {
  const { photoLibrary } = useServices();
  const { data, error } = useQuery(photoLibrary.locatePhoto, photoId, { isLive: false });
  const [hasLoadFailed, setHasLoadFailed] = useState(false);
  const knownAbsence = absence ?? data?.absence;

  if (knownAbsence) {
    return (
      <Placeholder
        icon={knownAbsence === 'lost' ? 'slash' : 'clock'}
        label={PHOTO_ABSENCE_LABELS[knownAbsence]}
      />
    );
  }
  if (error || hasLoadFailed) return <Placeholder icon="wifi-off" label="Could not load" />;
  if (!data) return <Placeholder icon="image" label="Loading" />;
  return (
    <Image
      source={data.source}
      accessibilityLabel={label}
      contentFit={contentFit}
      style={layoutStyles.fill}
      onError={() => setHasLoadFailed(true)}
    />
  );
}

const styles = StyleSheet.create({
  placeholder: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: 4,
    backgroundColor: COLORS.fill,
  },
});
