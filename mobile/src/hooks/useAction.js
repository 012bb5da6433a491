import { useRef, useState } from 'react';
import { describeError } from '../services/userError.js';

/** Runs an async `action` one call at a time, so a double tap acts once, and keeps its error for display. */
export function useAction(action) {
  const [state, setState] = useState({ isRunning: false, error: null });
  const isRunningRef = useRef(false);

  async function run(...args) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setState({ isRunning: true, error: null });
    try {
      await action(...args);
      setState({ isRunning: false, error: null });
    } catch (error) {
      setState({ isRunning: false, error });
    } finally {
      isRunningRef.current = false;
    }
  }

  return { ...state, errorMessage: state.error && describeError(state.error), run };
}
