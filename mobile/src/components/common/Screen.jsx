import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CHROME_MAX_TEXT_SCALE, COLORS, PAGE_PADDING } from '../../constants/theme.js';
import { TextScaleLimit } from '../../context/TextScaleContext.jsx';
import { FormScrollView } from './FormScrollView.jsx';
import { layoutStyles } from './Layout.jsx';

/** A page inside the safe area, with a fixed `header` and a `footer` that stays above the keyboard. */
export function ScreenFrame({ header, footer, backgroundColor = COLORS.page, isAboveTabBar, children }) {
  const { top, bottom, left, right } = useSafeAreaInsets();
  const insetStyle = {
    paddingTop: top,
    paddingBottom: isAboveTabBar ? 0 : bottom,
    paddingLeft: left,
    paddingRight: right,
  };
  return (
    <View style={[layoutStyles.fill, insetStyle, { backgroundColor }]}>
      {/* Android needs padding too: an edge-to-edge window is not resized for the keyboard. */}
      <KeyboardAvoidingView behavior="padding" style={layoutStyles.fill}>
        <TextScaleLimit maxScale={CHROME_MAX_TEXT_SCALE}>
          {header && <View style={styles.header}>{header}</View>}
        </TextScaleLimit>
        {children}
        <TextScaleLimit maxScale={CHROME_MAX_TEXT_SCALE}>
          {footer && <View style={styles.footer}>{footer}</View>}
        </TextScaleLimit>
      </KeyboardAvoidingView>
    </View>
  );
}

/** A ScreenFrame whose content scrolls. */
export function Screen({ pageKey, contentStyle, children, ...frameProps }) {
  return (
    <ScreenFrame {...frameProps}>
      <FormScrollView pageKey={pageKey} contentStyle={[screenStyles.content, contentStyle]}>
        {children}
      </FormScrollView>
    </ScreenFrame>
  );
}

export const screenStyles = StyleSheet.create({
  content: { gap: 12, paddingHorizontal: PAGE_PADDING, paddingTop: 4, paddingBottom: PAGE_PADDING },
});

const styles = StyleSheet.create({
  header: { gap: 12, paddingHorizontal: PAGE_PADDING, paddingTop: 16, paddingBottom: 10 },
  footer: {
    gap: 8,
    paddingHorizontal: PAGE_PADDING,
    paddingVertical: 12,
    borderTopWidth: 1,
    borderTopColor: COLORS.line,
  },
});
