import type { NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { DistanceRange } from './distance';
import type { CategoryId, ToolParams } from './tool';

export type TabParamList = {
  Home: undefined;
  Tools: undefined;
  Saved: undefined;
  Settings: undefined;
};

export type RootParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Tool: { toolId: string; params?: ToolParams };
  Category: { categoryId: CategoryId };
  ForYou: undefined;
  ReorderFavorites: undefined;
  SavedResult: { resultId: string };
  EditProfile: undefined;
  Recalibrate: undefined;
  About: undefined;
  MeasureDistance: { toolId: string; range: DistanceRange };
  GlassesProfiles: undefined;
  GlassesCalibration: { profileId?: string } | undefined;
};

export type RootNavigation = NativeStackNavigationProp<RootParamList>;

export type RootScreenProps<Name extends keyof RootParamList> =
  NativeStackScreenProps<RootParamList, Name>;
