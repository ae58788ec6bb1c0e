import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { lazy, type ReactElement } from 'react';

import { ForYouScreen } from '../screens/home/ForYouScreen';
import { ReorderFavoritesScreen } from '../screens/home/ReorderFavoritesScreen';
import { SavedResultScreen } from '../screens/saved/SavedResultScreen';
import { AboutScreen } from '../screens/settings/AboutScreen';
import { EditProfileScreen } from '../screens/settings/EditProfileScreen';
import { RecalibrateScreen } from '../screens/settings/RecalibrateScreen';
import { CategoryScreen } from '../screens/tools/CategoryScreen';
import { ToolScreen } from '../screens/tools/ToolScreen';
import type { RootParamList } from '../types/routes';
import { ScreenBoundary } from './ScreenBoundary';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootParamList>();

// Flows that several features open. They load on first use, as tools do.
const MeasureDistanceScreen = lazy(
  () => import('../features/distance/ui/MeasureDistanceScreen'),
);
const GlassesProfilesScreen = lazy(
  () => import('../features/binocular/ui/GlassesProfilesScreen'),
);
const GlassesCalibrationScreen = lazy(
  () => import('../features/binocular/ui/GlassesCalibrationScreen'),
);

export function RootNavigator(): ReactElement {
  return (
    <Stack.Navigator
      // A full-screen back swipe would take the swipes that charts and sliders need.
      screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}
      screenLayout={({ children }) => (
        <ScreenBoundary>{children}</ScreenBoundary>
      )}
    >
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="Tool" component={ToolScreen} />
      <Stack.Screen name="Category" component={CategoryScreen} />
      <Stack.Screen name="ForYou" component={ForYouScreen} />
      <Stack.Screen
        name="ReorderFavorites"
        component={ReorderFavoritesScreen}
      />
      <Stack.Screen name="SavedResult" component={SavedResultScreen} />
      <Stack.Screen name="EditProfile" component={EditProfileScreen} />
      <Stack.Screen name="Recalibrate" component={RecalibrateScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
      <Stack.Screen name="MeasureDistance" component={MeasureDistanceScreen} />
      <Stack.Screen name="GlassesProfiles" component={GlassesProfilesScreen} />
      <Stack.Screen
        name="GlassesCalibration"
        component={GlassesCalibrationScreen}
      />
    </Stack.Navigator>
  );
}
