import { findBlockingStop } from '@midrail/rules';
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { Keyboard } from 'react-native';
import { useServices } from '../context/ServicesContext.js';
import { useAsyncValue } from './useAsyncValue.js';
import { useStore } from './useStore.js';

/** Loads a draft, and opens Stop Work over the screen whenever a stored stop blocks it. */
export function useDraft(checkId) {
  const { checkStore } = useServices();
  const navigation = useNavigation();
  useAsyncValue(checkStore.loadDraft, checkId);
  const draft = useStore(checkStore, (state) => state.drafts[checkId]);
  const stopId = useStore(checkStore, (state) => draft && findBlockingStop(state.stops, draft.check)?.id);

  useFocusEffect(
    useCallback(() => {
      if (!stopId) return;
      Keyboard.dismiss();
      navigation.navigate('StopWork', { stopId, isOverDraft: true });
    }, [navigation, stopId]),
  );

  return draft;
}
