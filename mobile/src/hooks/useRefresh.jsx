import { RefreshControl } from 'react-native';
import { COLORS } from '../constants/theme.js';
import { useAction } from './useAction.js';

/** Returns a pull-to-refresh control that spins until `onRefresh` settles. */
export function useRefresh(onRefresh) {
  const { isRunning, run } = useAction(() => onRefresh());
  return (
    <RefreshControl
      refreshing={isRunning}
      onRefresh={run}
      tintColor={COLORS.primary}
      colors={[COLORS.primary]}
    />
  );
}
