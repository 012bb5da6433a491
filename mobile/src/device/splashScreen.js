import { hide, preventAutoHideAsync } from 'expo-splash-screen';

// Called at module scope: inside a component, it would run after the splash has hidden itself.
preventAutoHideAsync();

export const splashScreen = { hide: () => hide() };
