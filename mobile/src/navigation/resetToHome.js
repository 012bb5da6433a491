/** Replaces the stack with Home on `tab`, and optionally one `route` above it. */
export function resetToHome(navigation, { tab, route }) {
  const homeRoute = { name: 'Home', params: { screen: tab } };
  navigation.reset({ routes: route ? [homeRoute, route] : [homeRoute] });
}
