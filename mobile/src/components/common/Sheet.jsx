import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CHROME_MAX_TEXT_SCALE, COLORS, PAGE_PADDING, RADII } from '../../constants/theme.js';
import { TextScaleLimit } from '../../context/TextScaleContext.jsx';
import { AppText } from './AppText.jsx';
import { IconButton } from './Button.jsx';
import { FormScrollView } from './FormScrollView.jsx';
import { layoutStyles, Row } from './Layout.jsx';
import { Overlay } from './Overlay.jsx';
import { screenStyles } from './Screen.jsx';

function SheetFrame({ title, onClose, children }) {
  const { bottom } = useSafeAreaInsets();
  return (
    <Overlay
      label={title}
      onClose={onClose}
      containerStyle={styles.container}
      panelStyle={[styles.panel, { paddingBottom: bottom }]}
    >
      <View style={styles.handle} />
      <Row style={styles.header}>
        <TextScaleLimit maxScale={CHROME_MAX_TEXT_SCALE}>
          <AppText role="heading" size={22} weight="bold" numberOfLines={2} style={layoutStyles.fill}>
            {title}
          </AppText>
        </TextScaleLimit>
        <IconButton label="Close" icon="x" onPress={onClose} />
      </Row>
      {children}
    </Overlay>
  );
}

export function Sheet({ children, ...frameProps }) {
  return (
    <SheetFrame {...frameProps}>
      <FormScrollView contentStyle={screenStyles.content}>{children}</FormScrollView>
    </SheetFrame>
  );
}

/** A sheet around a virtualised list. Other props go to the FlatList. */
export function ListSheet({ title, onClose, ...listProps }) {
  return (
    <SheetFrame title={title} onClose={onClose}>
      <FlatList
        tabIndex={0}
        contentContainerStyle={screenStyles.content}
        keyboardShouldPersistTaps="handled"
        {...listProps}
      />
    </SheetFrame>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'flex-end' },
  panel: { borderTopLeftRadius: RADII.sheet, borderTopRightRadius: RADII.sheet },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: 10,
    borderRadius: 2,
    backgroundColor: COLORS.strongLine,
  },
  header: { paddingHorizontal: PAGE_PADDING, paddingVertical: 8 },
});
