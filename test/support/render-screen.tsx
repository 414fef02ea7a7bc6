import { AppNavigator } from '@/navigation/AppNavigator';
import type { ScreenParams } from '@/navigation/routes';
import { TAB_ROOT_SCREENS } from '@/navigation/screens';
import { FeatureProviders } from '@/providers/FeatureProviders';

import { renderNavigator, type RenderOptions } from './render';

/** Renders the whole app at one screen. A screen that is not a tab's first opens above the More tab. */
export function renderScreen<Name extends keyof ScreenParams>(
  name: Name,
  params?: ScreenParams[Name],
  options: RenderOptions = {},
) {
  const createTabsRoute = (rootName: string, rootParams?: object) => ({
    name: 'Tabs',
    state: { routes: [{ name: `${rootName}Tab`, state: { routes: [{ name: rootName, params: rootParams }] } }] },
  });
  const routes =
    name in TAB_ROOT_SCREENS ? [createTabsRoute(name, params)] : [createTabsRoute('More'), { name, params }];
  return renderNavigator(<AppNavigator />, { Wrapper: FeatureProviders, ...options }, { routes });
}
