import { isStopBlocking } from '@midrail/rules';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useState } from 'react';
import { COLORS } from '../constants/theme.js';
import { useIsMotionReduced } from '../context/ReducedMotionContext.jsx';
import { useServices } from '../context/ServicesContext.js';
import { AlertsScreen } from '../screens/Alerts/index.jsx';
import { AssetScreen } from '../screens/Asset/index.jsx';
import { CheckRunnerScreen } from '../screens/CheckRunner/index.jsx';
import { FindScreen } from '../screens/Find/index.jsx';
import { HistoryScreen } from '../screens/History/index.jsx';
import { HomeScreen } from '../screens/Home/index.jsx';
import { JsaDetailScreen } from '../screens/JsaDetail/index.jsx';
import { ProfileScreen } from '../screens/Profile/index.jsx';
import { RecordScreen } from '../screens/Record/index.jsx';
import { ScanScreen } from '../screens/Scan/index.jsx';
import { ScheduleScreen } from '../screens/Schedule/index.jsx';
import { StopDetailScreen } from '../screens/StopDetail/index.jsx';
import { StopWorkScreen } from '../screens/StopWork/index.jsx';
import { SummaryScreen } from '../screens/Summary/index.jsx';
import { SyncScreen } from '../screens/Sync/index.jsx';
import { TeamReviewScreen } from '../screens/TeamReview/index.jsx';

const Stack = createStackNavigator();

const THEME = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: COLORS.page } };
const DOCUMENT_TITLE = { formatter: () => 'Midrail' };

// A relaunch is not a way out of a stop, so it reopens the one that still blocks the user.
function buildInitialState({ session, checkStore }) {
  const stop = checkStore.getState().stops.find(isStopBlocking);
  if (!stop || !session.store.getState().isRestored) return undefined;
  return { routes: [{ name: 'Home' }, { name: 'StopWork', params: { stopId: stop.id } }] };
}

export function AppNavigator() {
  const services = useServices();
  const [initialState] = useState(() => buildInitialState(services));
  const animation = useIsMotionReduced() ? 'none' : undefined;

  return (
    <NavigationContainer theme={THEME} documentTitle={DOCUMENT_TITLE} initialState={initialState}>
      <Stack.Navigator screenOptions={{ headerShown: false, cardStyle: { flex: 1 }, animation }}>
        <Stack.Screen name="Home" component={HomeScreen} />
        <Stack.Screen name="Find" component={FindScreen} />
        <Stack.Screen name="JsaDetail" component={JsaDetailScreen} />
        {/* A gloved hand brushes the screen's edge, so a swipe does not close a check. */}
        <Stack.Screen
          name="CheckRunner"
          component={CheckRunnerScreen}
          getId={({ params }) => params.checkId}
          options={{ gestureEnabled: false }}
        />
        <Stack.Screen
          name="StopWork"
          component={StopWorkScreen}
          getId={({ params }) => params.stopId}
          options={{ gestureEnabled: false, animation: 'none' }}
        />
        <Stack.Screen name="Profile" component={ProfileScreen} />
        <Stack.Screen name="Summary" component={SummaryScreen} />
        <Stack.Screen name="Record" component={RecordScreen} getId={({ params }) => params.checkId} />
        <Stack.Screen name="StopDetail" component={StopDetailScreen} getId={({ params }) => params.stopId} />
        <Stack.Screen name="Scan" component={ScanScreen} />
        <Stack.Screen name="Asset" component={AssetScreen} />
        <Stack.Screen name="History" component={HistoryScreen} />
        <Stack.Screen name="Schedule" component={ScheduleScreen} />
        <Stack.Screen name="TeamReview" component={TeamReviewScreen} />
        <Stack.Screen name="Alerts" component={AlertsScreen} />
        <Stack.Screen name="Sync" component={SyncScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
