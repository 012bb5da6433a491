import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';
import { AppText, IconButton, Notice } from '../../components/common/index.js';
import { CHROME_MAX_TEXT_SCALE, COLORS, RADII } from '../../constants/theme.js';
import { useServices } from '../../context/ServicesContext.js';
import { TextScaleLimit } from '../../context/TextScaleContext.jsx';

const FRAME_SIZE = 180;
const FRAME_PATH = 'M2 26V12Q2 2 12 2H26M74 2H88Q98 2 98 12V26M98 74V88Q98 98 88 98H74M26 98H12Q2 98 2 88V74';

/** Returns null until the user has answered. It is read again on return from the system's settings. */
function useCameraPermission() {
  const { scanner, appState } = useServices().device;
  const [isAllowed, setIsAllowed] = useState(null);
  useEffect(() => {
    scanner.requestPermission().then(setIsAllowed);
    return appState.subscribe((isForeground) => isForeground && scanner.hasPermission().then(setIsAllowed));
  }, [scanner, appState]);
  return isAllowed;
}

export function Viewfinder({ onScan }) {
  const { scanner, links } = useServices().device;
  const isAllowed = useCameraPermission();
  const isFocused = useIsFocused();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);

  if (isAllowed === false) {
    return (
      <Notice
        icon="camera-off"
        title="The camera is off for Midrail"
        message="Allow it to scan QR codes, or enter the PIN below."
        action={{ label: 'Open settings', onPress: links.openSettings }}
      />
    );
  }
  if (hasFailed)
    return <Notice icon="camera-off" title="The camera could not start" message="Enter the PIN below." />;

  return (
    <View style={styles.viewfinder}>
      {isAllowed && isFocused && (
        <scanner.ScannerView
          isTorchOn={isTorchOn}
          style={styles.camera}
          onScan={onScan}
          onError={() => setHasFailed(true)}
        />
      )}
      <View>
        <Svg aria-hidden width={FRAME_SIZE} height={FRAME_SIZE} viewBox="0 0 100 100">
          <Path d={FRAME_PATH} fill="none" stroke={COLORS.accent} strokeWidth={3} strokeLinecap="round" />
        </Svg>
      </View>
      <View style={styles.controls}>
        <TextScaleLimit maxScale={CHROME_MAX_TEXT_SCALE}>
          <AppText weight="medium" color={COLORS.inverse} style={styles.hint}>
            {isAllowed ? 'Point at the QR code' : 'Scanning needs the camera'}
          </AppText>
        </TextScaleLimit>
        <IconButton
          label="Torch"
          role="switch"
          aria-checked={isTorchOn}
          icon={isTorchOn ? 'zap' : 'zap-off'}
          style={isTorchOn && styles.litTorch}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </View>
    </View>
  );
}

const CONTROLS_HEIGHT = 64;

const styles = StyleSheet.create({
  viewfinder: {
    flexGrow: 1,
    minHeight: FRAME_SIZE + CONTROLS_HEIGHT + 32,
    maxHeight: 460,
    alignItems: 'center',
    justifyContent: 'center',
    paddingBottom: CONTROLS_HEIGHT,
    overflow: 'hidden',
    borderRadius: RADII.sheet,
    backgroundColor: COLORS.text,
  },
  camera: { position: 'absolute', top: 0, right: 0, bottom: CONTROLS_HEIGHT, left: 0 },
  controls: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    height: CONTROLS_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: 8,
  },
  hint: { flex: 1, paddingLeft: 16 },
  litTorch: { backgroundColor: COLORS.warningLine },
});
