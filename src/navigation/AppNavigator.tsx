import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator, type NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

import { ResumeJourneyBar } from '@/features/tracking';

import type { ScreenParams, TabParams, TabRootParams } from './routes';
import { DETAIL_SCREENS, FULL_SCREENS, TAB_ROOT_SCREENS, type ScreenTable } from './screens';
import { TabBar } from './TabBar';

const Stack = createNativeStackNavigator<ScreenParams>();
const Tab = createBottomTabNavigator<TabParams>();

// Screens draw their own headers.
const SCREEN_OPTIONS = { headerShown: false };
// From iOS 26 a swipe anywhere goes back by default, which competes with panning a map or a timetable.
const STACK_OPTIONS = { ...SCREEN_OPTIONS, fullScreenGestureEnabled: false };
const SCREEN_OPTION_OVERRIDES: Partial<Record<keyof ScreenParams, NativeStackNavigationOptions>> = {
  // To the traveller, List and Map are two views of one screen.
  ResultsMap: { animation: 'fade' },
};
const TAB_NAMES = Object.keys(TAB_ROOT_SCREENS) as (keyof TabRootParams)[];

function renderScreens(screens: Partial<ScreenTable<keyof ScreenParams>>) {
  // ScreenTable has already checked each component against its own parameters.
  const entries = Object.entries(screens) as [keyof ScreenParams, ComponentType][];
  return entries.map(([name, component]) => (
    <Stack.Screen key={name} name={name} component={component} options={SCREEN_OPTION_OVERRIDES[name]} />
  ));
}

function TabStack({ rootName }: { rootName: keyof TabRootParams }) {
  return (
    <Stack.Navigator initialRouteName={rootName} screenOptions={STACK_OPTIONS}>
      {renderScreens({ [rootName]: TAB_ROOT_SCREENS[rootName], ...DETAIL_SCREENS })}
    </Stack.Navigator>
  );
}

function Tabs() {
  return (
    <Tab.Navigator
      screenOptions={SCREEN_OPTIONS}
      backBehavior="history"
      tabBar={(props) => (
        <>
          <ResumeJourneyBar />
          <TabBar {...props} />
        </>
      )}
    >
      {TAB_NAMES.map((name) => (
        <Tab.Screen key={name} name={`${name}Tab`} options={{ title: name }}>
          {() => <TabStack rootName={name} />}
        </Tab.Screen>
      ))}
    </Tab.Navigator>
  );
}

export function AppNavigator() {
  return (
    <Stack.Navigator initialRouteName="Tabs" screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Tabs" component={Tabs} />
      {renderScreens({ ...FULL_SCREENS, ...DETAIL_SCREENS })}
    </Stack.Navigator>
  );
}
