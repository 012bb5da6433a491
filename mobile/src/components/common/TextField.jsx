import { useEffect, useRef, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { COLORS, RADII } from '../../constants/theme.js';
import { useTextScale } from '../../context/TextScaleContext.jsx';
import { AppText, buildTextStyle } from './AppText.jsx';
import { FieldError } from './FieldError.jsx';
import { useFormScroll } from './FormScrollView.jsx';

// A longer text scrolls inside the field, so that its caret stays above the keyboard.
const MAX_FIELD_HEIGHT = 220;

function getBorderColor({ error, isHighlighted, isFocused }) {
  if (error) return COLORS.danger;
  if (isHighlighted) return COLORS.warning;
  return isFocused ? COLORS.primary : null;
}

/** A labelled input with its error beneath. `leading` and `trailing` render inside the border. */
export function TextField({
  label,
  isLabelHidden,
  error,
  isHighlighted,
  size = 16,
  weight = 'regular',
  minHeight = 52,
  leading,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}) {
  const formScroll = useFormScroll();
  const containerRef = useRef(null);
  const [isFocused, setIsFocused] = useState(false);
  const [contentHeight, setContentHeight] = useState(0);
  const { lineHeight, ...textStyle } = buildTextStyle({
    size,
    weight,
    color: COLORS.text,
    scale: useTextScale(),
  });
  const borderColor = getBorderColor({ error, isHighlighted, isFocused });

  useEffect(() => {
    if (!isFocused || !formScroll) return undefined;
    formScroll.setActiveField(containerRef.current);
    return () => formScroll.setActiveField(null);
  }, [isFocused, formScroll]);

  function handleFocus() {
    setIsFocused(true);
    onFocus?.();
  }

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  // A line height pushes single-line text off centre on iOS.
  const multilineStyle = inputProps.multiline && {
    lineHeight,
    minHeight: Math.min(Math.max(minHeight, inputProps.value ? contentHeight : 0), MAX_FIELD_HEIGHT),
    maxHeight: MAX_FIELD_HEIGHT,
    textAlignVertical: 'top',
  };

  return (
    <View ref={containerRef} collapsable={false} style={styles.container}>
      {!isLabelHidden && (
        <AppText aria-hidden weight="medium">
          {label}
        </AppText>
      )}
      <View style={[styles.box, borderColor && [styles.activeBox, { borderColor }]]}>
        {leading}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          allowFontScaling={false}
          placeholderTextColor={COLORS.placeholder}
          onFocus={handleFocus}
          onBlur={handleBlur}
          onContentSizeChange={
            inputProps.value
              ? ({ nativeEvent }) => setContentHeight(nativeEvent.contentSize.height)
              : undefined
          }
          style={[styles.input, textStyle, { minHeight }, multilineStyle]}
          {...inputProps}
        />
        {trailing}
      </View>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: 1,
    borderWidth: 1,
    borderColor: COLORS.strongLine,
    borderRadius: RADII.field,
    backgroundColor: COLORS.field,
  },
  activeBox: { padding: 0, borderWidth: 2 },
  input: {
    flex: 1,
    minWidth: 0,
    paddingHorizontal: 14,
    paddingVertical: 13,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
