import { Accuracy, getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';

export const location = {
  requestPermission: async () => (await requestForegroundPermissionsAsync()).granted,
  /** Rejects without permission, and has no timeout of its own. */
  async getPosition() {
    // High accuracy uses GPS, which works without a network.
    const { coords } = await getCurrentPositionAsync({
      accuracy: Accuracy.High,
      mayShowUserSettingsDialog: false,
    });
    return { lat: coords.latitude, lng: coords.longitude };
  },
};
