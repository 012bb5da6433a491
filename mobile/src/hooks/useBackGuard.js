import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

/** Calls `canGoBack()` on Back, hardware or on screen, and stays if it is false. Resets and pops still pass. */
export function useBackGuard(canGoBack) {
  const navigation = useNavigation();
  const handleRemoval = useEffectEvent((event) => {
    if (event.data.action.type === 'GO_BACK' && !canGoBack()) event.preventDefault();
  });
  useEffect(() => navigation.addListener('beforeRemove', (event) => handleRemoval(event)), [navigation]);
}
