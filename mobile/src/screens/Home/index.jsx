import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DraftsTab } from './DraftsTab.jsx';
import { DueTab } from './DueTab.jsx';
import { NotificationTaps } from './NotificationTaps.jsx';
import { RecentTab } from './RecentTab.jsx';
import { TabBar } from './TabBar.jsx';

const Tabs = createBottomTabNavigator();

const renderTabBar = (props) => <TabBar {...props} />;

export function HomeScreen() {
  return (
    <>
      <Tabs.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
        <Tabs.Screen name="Due" component={DueTab} />
        <Tabs.Screen name="Drafts" component={DraftsTab} />
        <Tabs.Screen name="Recent" component={RecentTab} />
      </Tabs.Navigator>
      <NotificationTaps />
    </>
  );
}
