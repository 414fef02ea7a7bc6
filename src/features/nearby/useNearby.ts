import { useIsFocused } from '@react-navigation/native';
import { useMemo, useState } from 'react';

import { REFRESH_INTERVAL_MS, useRefreshLiveData } from '@/features/departures';
import { usePlacePicker, type PlaceChoice } from '@/features/places';
import { useStarredStops, useStops } from '@/features/stops';
import { useUserLocation } from '@/shared/location/useUserLocation';

import { findNearbyStops } from './nearby-stops';

/** Where Nearby looks, and the stops that it finds there. */
export function useNearby() {
  const stopsQuery = useStops();
  const { starredStops } = useStarredStops();
  const { requestPoint } = usePlacePicker();
  const refreshLiveData = useRefreshLiveData();
  const [pickedPoint, setPickedPoint] = useState<PlaceChoice>();

  const isFollowing = useIsFocused() && !pickedPoint;
  const location = useUserLocation({ refreshIntervalMs: isFollowing ? REFRESH_INTERVAL_MS : undefined });

  // One failed fix, as under a roof, does not take away the boards that the traveller is reading.
  const [position, setPosition] = useState(location.position);
  if (location.status !== 'noFix' && location.position !== position) setPosition(location.position);

  const origin = pickedPoint ?? position;
  const stops = stopsQuery.data?.stops;
  const nearby = useMemo(() => stops && origin && findNearbyStops(stops, origin), [stops, origin]);

  async function pickPoint() {
    const point = await requestPoint({
      title: 'Find stops near',
      initialCenter: origin && { lat: origin.lat, lon: origin.lon },
    });
    if (point) setPickedPoint(point);
  }

  function selectCurrentLocation() {
    setPickedPoint(undefined);
    void location.requestLocation();
  }

  function refresh() {
    if (!pickedPoint && position) void location.requestLocation();
    return refreshLiveData();
  }

  return { stopsQuery, location, starredStops, pickedPoint, origin, nearby, pickPoint, selectCurrentLocation, refresh };
}
