import { AccountScreen, SignInScreen } from '@/features/account';
import { CarClubScreen } from '@/features/car-club';
import {
  BookingDetailScreen,
  CommunityTransportScreen,
  NewBookingScreen,
  RegisterScreen,
} from '@/features/community-transport';
import { ContactsScreen } from '@/features/contacts';
import { TripScreen } from '@/features/departures';
import { FeedScreen } from '@/features/feed';
import { MapScreen, StopPickerScreen } from '@/features/map';
import { AboutScreen, MoreScreen } from '@/features/more';
import { NearbyScreen } from '@/features/nearby';
import { LocationSearchScreen, PointPickerScreen, SavedPlacesScreen } from '@/features/places';
import { PlanScreen, ResultsMapScreen, ResultsScreen, RouteDetailScreen } from '@/features/planner';
import { MyReportsScreen, ReportDamageScreen, ReportDetailScreen } from '@/features/reports';
import { ServicesScreen } from '@/features/services';
import { RouteTimetableScreen, StopTimetableScreen, TimetablesScreen } from '@/features/timetables';
import { TrackingScreen } from '@/features/tracking';
import type { ComponentType } from 'react';

import type { DetailParams, FullScreenParams, ScreenParams, ScreenProps, TabRootParams } from './routes';

export type ScreenTable<Name extends keyof ScreenParams> = { [Key in Name]: ComponentType<ScreenProps<Key>> };

export const TAB_ROOT_SCREENS: ScreenTable<keyof TabRootParams> = {
  Map: MapScreen,
  Plan: PlanScreen,
  Timetables: TimetablesScreen,
  Services: ServicesScreen,
  More: MoreScreen,
};

export const DETAIL_SCREENS: ScreenTable<keyof DetailParams> = {
  Nearby: NearbyScreen,
  Trip: TripScreen,
  RouteTimetable: RouteTimetableScreen,
  StopTimetable: StopTimetableScreen,
  Results: ResultsScreen,
  CommunityTransport: CommunityTransportScreen,
  BookingDetail: BookingDetailScreen,
  MyReports: MyReportsScreen,
  ReportDetail: ReportDetailScreen,
  Account: AccountScreen,
  Feed: FeedScreen,
  Contacts: ContactsScreen,
  SavedPlaces: SavedPlacesScreen,
  About: AboutScreen,
};

export const FULL_SCREENS: ScreenTable<keyof FullScreenParams> = {
  LocationSearch: LocationSearchScreen,
  PointPicker: PointPickerScreen,
  StopPicker: StopPickerScreen,
  ResultsMap: ResultsMapScreen,
  RouteDetail: RouteDetailScreen,
  Tracking: TrackingScreen,
  CarClub: CarClubScreen,
  SignIn: SignInScreen,
  Register: RegisterScreen,
  NewBooking: NewBookingScreen,
  ReportDamage: ReportDamageScreen,
};
