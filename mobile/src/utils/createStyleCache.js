import { StyleSheet } from 'react-native';

/** Caches `buildStyle(...args)` by its arguments. A renderer skips a style object that it has seen before. */
export function createStyleCache(buildStyle) {
  const stylesByKey = new Map();
  return (...args) => {
    const key = args.join();
    if (!stylesByKey.has(key)) stylesByKey.set(key, StyleSheet.create({ style: buildStyle(...args) }).style);
    return stylesByKey.get(key);
  };
}

export const getSurfaceStyle = createStyleCache((backgroundColor, borderColor) => ({
  backgroundColor,
  borderColor,
}));
