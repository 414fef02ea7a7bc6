import { useMemo, useState } from 'react';

import { useRefreshLiveData } from '@/features/departures';
import { usePlacePicker, type PlaceChoice } from '@/features/places';
import { useStarredStops, useStops } from '@/features/stops';
import { useUserLocation } from '@/shared/location/useUserLocation';

import { findNearbyStops } from './nearby-stops';

/** Where Nearby looks, and the stops that it finds there. */
export function useNearby() {
  const stopsQuery = useStops();
  const location = useUserLocation();
  const { starredStops } = useStarredStops();
  const { requestPoint } = usePlacePicker();
  const refreshLiveData = useRefreshLiveData();
  const [pickedPoint, setPickedPoint] = useState<PlaceChoice>();

  const origin = pickedPoint ?? location.position;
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
    if (!pickedPoint && location.position) void location.requestLocation();
    return refreshLiveData();
  }

  return { stopsQuery, location, starredStops, pickedPoint, origin, nearby, pickPoint, selectCurrentLocation, refresh };
}
