import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { FONT_ASSETS } from './constants/fonts.js';
import { ReducedMotionProvider } from './context/ReducedMotionContext.jsx';
import { ServicesContext } from './context/ServicesContext.js';
import { TextScaleProvider } from './context/TextScaleContext.jsx';
import { useAsyncValue } from './hooks/useAsyncValue.js';
import { useStore } from './hooks/useStore.js';
import { AppNavigator } from './navigation/AppNavigator.jsx';
import { RecoveryBoundary } from './screens/Recovery/index.jsx';
import { SignInScreen } from './screens/SignIn/index.jsx';

function SignedInApp({ services, userId }) {
  const userServices = useAsyncValue(services.openUserServices, userId);
  const allServices = useMemo(() => ({ ...services, ...userServices }), [services, userServices]);
  if (!userServices) return null;
  return (
    <ServicesContext value={allServices}>
      <AppNavigator />
    </ServicesContext>
  );
}

function SessionSwitch({ services }) {
  const userId = useStore(services.session.store, (state) => state.userId);
  const textScale = useStore(services.preferences.store, (state) => state.textScale);

  useEffect(() => {
    services.device.splashScreen.hide();
    return services.startSyncTriggers();
  }, [services]);

  return (
    <ServicesContext value={services}>
      <TextScaleProvider preferredScale={textScale}>
        {userId ? <SignedInApp key={userId} services={services} userId={userId} /> : <SignInScreen />}
      </TextScaleProvider>
    </ServicesContext>
  );
}

function Startup({ loadServices }) {
  // A font that fails to load falls back to the system's, which is better than no app.
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const services = useAsyncValue(loadServices);
  return services && (areFontsLoaded || fontError) ? <SessionSwitch services={services} /> : null;
}

/** The whole phone app. The entry point supplies `loadServices`, which resolves to `createServices`' result. */
export function App({ loadServices, splashScreen }) {
  return (
    <SafeAreaProvider>
      <StatusBar style="dark" />
      <ReducedMotionProvider>
        <TextScaleProvider>
          <RecoveryBoundary onError={splashScreen.hide}>
            <Startup loadServices={loadServices} />
          </RecoveryBoundary>
        </TextScaleProvider>
      </ReducedMotionProvider>
    </SafeAreaProvider>
  );
}
