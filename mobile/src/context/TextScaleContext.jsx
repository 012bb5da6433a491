import { createContext, useContext } from 'react';
import { useWindowDimensions } from 'react-native';

const MAX_TEXT_SCALE = 2.5;
const NARROW_WIDTH = 360;

const TextScaleContext = createContext(1);

/** Provides the system's text scale multiplied by the app's own `preferredScale`. */
export function TextScaleProvider({ preferredScale = 1, children }) {
  const { fontScale } = useWindowDimensions();
  return (
    <TextScaleContext value={Math.min(fontScale * preferredScale, MAX_TEXT_SCALE)}>
      {children}
    </TextScaleContext>
  );
}

export function TextScaleLimit({ maxScale, children }) {
  return <TextScaleContext value={Math.min(useTextScale(), maxScale)}>{children}</TextScaleContext>;
}

export function useTextScale() {
  return useContext(TextScaleContext);
}

/** True when the screen, measured in unscaled text, is under `minWidth`: rows should stack or shorten. */
export function useIsNarrow(minWidth = NARROW_WIDTH) {
  const { width } = useWindowDimensions();
  return width / useTextScale() < minWidth;
}
