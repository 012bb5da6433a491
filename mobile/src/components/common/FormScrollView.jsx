import { createContext, useContext, useEffect, useMemo, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

const FIELD_MARGIN = 12;

const FormScrollContext = createContext(null);

/** Returns `{ revealElement, setActiveField }`, or null outside a FormScrollView. */
export function useFormScroll() {
  return useContext(FormScrollContext);
}

/** Keeps the focused field in view as the keyboard opens and the field grows. A new `pageKey` scrolls to the top. */
export function FormScrollView({ pageKey, style, contentStyle, children }) {
  const scrollRef = useRef(null);
  const contentRef = useRef(null);
  const activeFieldRef = useRef(null);
  const viewportRef = useRef({ offset: 0, height: 0 });

  const formScroll = useMemo(() => {
    function revealElement(element) {
      element?.measureLayout(contentRef.current, (_left, top, _width, height) => {
        const viewport = viewportRef.current;
        // When the element is taller than the viewport, its bottom wins: that is where the caret is.
        const minOffset = top + height + FIELD_MARGIN - viewport.height;
        const offset = Math.max(minOffset, Math.min(viewport.offset, top - FIELD_MARGIN), 0);
        if (offset !== viewport.offset) scrollRef.current?.scrollTo({ y: offset, animated: false });
      });
    }
    function setActiveField(element) {
      activeFieldRef.current = element;
      revealElement(element);
    }
    return { revealElement, setActiveField };
  }, []);

  useEffect(() => {
    if (viewportRef.current.offset > 0) scrollRef.current.scrollTo({ y: 0, animated: false });
  }, [pageKey]);

  const revealActiveField = () => formScroll.revealElement(activeFieldRef.current);

  function handleLayout({ nativeEvent }) {
    viewportRef.current.height = nativeEvent.layout.height;
    revealActiveField();
  }

  function handleScroll({ nativeEvent }) {
    viewportRef.current.offset = nativeEvent.contentOffset.y;
  }

  return (
    <ScrollView
      ref={scrollRef}
      tabIndex={0}
      style={style}
      contentContainerStyle={styles.grow}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={32}
      onScroll={handleScroll}
      onLayout={handleLayout}
      onContentSizeChange={revealActiveField}
    >
      <View ref={contentRef} collapsable={false} style={[styles.grow, contentStyle]}>
        <FormScrollContext value={formScroll}>{children}</FormScrollContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ grow: { flexGrow: 1 } });
