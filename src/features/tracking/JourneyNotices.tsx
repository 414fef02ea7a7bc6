import { useIsOnline } from '@/shared/api/useIsOnline';
import { Banner, Button } from '@/shared/ui';

import { formatDisruption } from './guidance/disruption-text';
import { needsReplan, type JourneyState } from './progress/journey-state';
import { isAccurate } from './progress/progress';

function describeSignal({ progress: { fix } }: JourneyState): string | undefined {
  if (!fix) return 'Finding where you are…';
  return isAccurate(fix) ? undefined : 'Your location is only approximate.';
}

export function hasNotices(state: JourneyState): boolean {
  return needsReplan(state) || describeSignal(state) !== undefined;
}

interface JourneyNoticesProps {
  state: JourneyState;
  replanLabel: string;
  onReplan(): void;
}

export function JourneyNotices({ state, replanLabel, onReplan }: JourneyNoticesProps) {
  const isOnline = useIsOnline();
  const { disruption } = state.forecast;
  const signalMessage = describeSignal(state);
  const isUncertain = disruption?.kind === 'missedConnection' || disruption?.kind === 'overdue';
  return (
    <>
      {signalMessage ? <Banner tone="neutral" icon="locate-outline" message={signalMessage} /> : null}
      {disruption && (
        <Banner isAnnounced tone={isUncertain ? 'warning' : 'error'} message={formatDisruption(disruption)} />
      )}
      {needsReplan(state) &&
        (isOnline ? (
          <Button label={replanLabel} onPress={onReplan} />
        ) : (
          <Banner tone="offline" message="You're offline. Planning again needs a signal." />
        ))}
    </>
  );
}
