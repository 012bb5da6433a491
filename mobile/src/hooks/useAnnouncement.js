import { useEffect } from 'react';
import { useServices } from '../context/ServicesContext.js';

/** Has the screen reader speak `message` whenever it changes. iOS has no live regions. */
export function useAnnouncement(message) {
  const { screenReader } = useServices().device;
  useEffect(() => {
    if (message) screenReader.announceText(message);
  }, [screenReader, message]);
}
