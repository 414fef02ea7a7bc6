import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from './src/App';
import { LINKING } from './src/navigation/linking';
import { createNativePlatform } from './src/shared/platform/native/native-platform';

void SplashScreen.preventAutoHideAsync();

const platform = createNativePlatform();

registerRootComponent(() => createElement(App, { platform, navigationProps: { linking: LINKING } }));
