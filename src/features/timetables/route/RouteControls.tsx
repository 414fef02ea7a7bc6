import { View } from 'react-native';

import type { RouteTimetable } from '@/features/departures';
import { Notices } from '@/features/feed';
import { formatInlineDate, formatTime } from '@/shared/time/format-time';
import { getLondonDate } from '@/shared/time/london-time';
import { Banner, Card, IconButton, SegmentedControl, Text } from '@/shared/ui';

import { DAY_TYPE_NAMES, type DayType } from '../grid/day-types';
import type { NextTrip } from '../grid/next-trip';
import type { RouteGridModel } from './useRouteGrid';

const DAY_TYPE_OPTIONS = (['weekday', 'saturday', 'sunday'] satisfies DayType[]).map((value) => ({
  value,
  label: DAY_TYPE_NAMES[value],
}));

/** Undefined when the top of the highlighted column already says it all. */
function describeNextTrip({ timeMs, laterStopName }: NextTrip, nowMs: number): string | undefined {
  const date = getLondonDate(timeMs);
  if (!laterStopName && date <= getLondonDate(nowMs)) return undefined;
  const subject = laterStopName ? `Next from ${laterStopName}` : 'Next trip this way';
  return `${subject}: ${formatInlineDate(date, nowMs)} at ${formatTime(timeMs)}`;
}

export function RouteControls({ route, model }: { route: RouteTimetable; model: RouteGridModel }) {
  const nextTripText = model.nextTrip && describeNextTrip(model.nextTrip, model.nowMs);
  return (
    <View className="gap-2.5 px-5 pb-3 pt-1">
      <Card padding="rows" className="flex-row items-center gap-3">
        <View className="flex-1 py-2.5">
          <Text variant="label">Direction</Text>
          <Text variant="strong">{route.directions[model.directionIndex]}</Text>
        </View>
        {route.directions.length > 1 && (
          <IconButton icon="swap-horizontal" label="Switch direction" onPress={model.switchDirection} />
        )}
      </Card>
      <SegmentedControl<DayType>
        label="Day"
        options={DAY_TYPE_OPTIONS}
        value={model.dayType}
        onChange={model.setDayType}
      />
      {nextTripText && <Banner tone="neutral" icon="time-outline" message={nextTripText} />}
      <Notices routeNumbers={[route.number]} stopIds={route.stops.map((stop) => stop.id)} />
    </View>
  );
}
