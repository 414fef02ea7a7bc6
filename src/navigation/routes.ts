import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';

import type { Schema } from '@/shared/api/types';
import type { Coordinate } from '@/shared/geo/coordinate';

type JourneyPoint = Schema<'JourneyPoint'>;
type JourneyRequest = Schema<'JourneyRequest'>;

export interface JourneyParams {
  option: Schema<'JourneyOption'>;
  request: JourneyRequest;
}

/** The first screen of each tab's stack. */
export type TabRootParams = {
  Map: { stopId?: string } | undefined;
  /** Fills in the form. With `shouldSubmit`, also plans the journey. */
  Plan: { from?: JourneyPoint; to?: JourneyPoint; shouldSubmit?: boolean } | undefined;
  Timetables: undefined;
  Services: undefined;
  More: undefined;
};

/** Registered in every stack, so that each opens in the current tab and Back returns to where the traveller was. */
export type DetailParams = {
  Nearby: undefined;
  Trip: { tripId: string; serviceDate: string; routeId: string; stopPosition: number };
  RouteTimetable: { routeId: string; stopId?: string };
  StopTimetable: { stopId: string };
  Results: { request: JourneyRequest };
  CommunityTransport: undefined;
  BookingDetail: { bookingId: string };
  MyReports: undefined;
  ReportDetail: { reportId: string };
  Account: undefined;
  Feed: undefined;
  Contacts: undefined;
  SavedPlaces: undefined;
  About: undefined;
};

/** Maps and forms, which cover the tab bar. */
export type FullScreenParams = {
  LocationSearch: { requestId: string; title: string; hasCurrentLocation: boolean };
  PointPicker: { requestId: string; title: string; initialCenter?: Coordinate };
  StopPicker: { requestId: string; stopId?: string };
  ResultsMap: { request: JourneyRequest };
  RouteDetail: JourneyParams;
  Tracking: JourneyParams;
  CarClub: undefined;
  SignIn: { requestId?: string } | undefined;
  Register: { next?: 'NewBooking' } | undefined;
  NewBooking: { templateBookingId?: string } | undefined;
  ReportDamage: { stopId?: string; queuedReportId?: string } | undefined;
};

export type TabStackParams = TabRootParams & DetailParams;
export type TabParams = Record<`${keyof TabRootParams}Tab`, NavigatorScreenParams<TabStackParams> | undefined>;
export type RootStackParams = DetailParams & FullScreenParams & { Tabs: NavigatorScreenParams<TabParams> | undefined };

export type ScreenParams = TabRootParams & RootStackParams;
export type AppNavigation = NativeStackNavigationProp<ScreenParams>;
export type ScreenProps<Name extends keyof ScreenParams> = Pick<NativeStackScreenProps<ScreenParams, Name>, 'route'>;

export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}

/** Closes any full-screen map or form and shows the first screen of a tab. */
export function openTab<Name extends keyof TabRootParams>(
  navigation: AppNavigation,
  name: Name,
  params?: TabRootParams[Name],
): void {
  const tabParams = { screen: `${name}Tab`, params: { screen: name, params, pop: true } };
  navigation.navigate('Tabs', tabParams as NavigatorScreenParams<TabParams>, { pop: true });
}

/** Closes any full-screen map or form and shows a detail screen in a tab, above that tab's first screen. */
export function openInTab<Name extends keyof DetailParams>(
  navigation: AppNavigation,
  tab: keyof TabRootParams,
  name: Name,
  params?: DetailParams[Name],
): void {
  const tabParams = { screen: `${tab}Tab`, params: { screen: name, params, initial: false, pop: true } };
  navigation.navigate('Tabs', tabParams as NavigatorScreenParams<TabParams>, { pop: true });
}
