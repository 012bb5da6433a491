import { AccessibilityInfo } from 'react-native';

export const screenReader = {
  announceText: (text) => AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true }),
  focusElement: (element) => AccessibilityInfo.sendAccessibilityEvent(element, 'focus'),
};
