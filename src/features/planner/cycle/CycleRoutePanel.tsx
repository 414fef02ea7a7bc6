import { Section, SegmentedControl, Text } from '@/shared/ui';

import type { CycleProfile, JourneyOption } from '../types';
import { CYCLE_PROFILE_OPTIONS, formatRouteNote } from './cycle-profiles';
import { CycleFigures } from './CycleFigures';
import { ElevationChart } from './ElevationChart';
import { RoadMixBar } from './RoadMixBar';

interface CycleRoutePanelProps {
  option: JourneyOption;
  options: JourneyOption[];
  profile: CycleProfile;
  onProfileChange(profile: CycleProfile): void;
}

export function CycleRoutePanel({ option, options, profile, onProfileChange }: CycleRoutePanelProps) {
  return (
    <>
      <SegmentedControl
        label="Kind of route"
        options={CYCLE_PROFILE_OPTIONS}
        value={profile}
        onChange={onProfileChange}
      />
      <CycleFigures option={option} variant="display" />
      <ElevationChart option={option} />
      <Section title="What you'll ride on">
        <RoadMixBar option={option} />
      </Section>
      <Text variant="supporting">{formatRouteNote(option, options)}</Text>
    </>
  );
}
