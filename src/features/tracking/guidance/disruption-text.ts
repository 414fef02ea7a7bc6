import { formatRideName } from '@/features/planner';
import { lowercaseInitial } from '@/shared/text/letter-case';
import { formatTime } from '@/shared/time/format-time';

import type { Disruption } from '../progress/forecast';

export function formatDisruption({ kind, ride: { leg }, departureMs }: Disruption): string {
  const rideName = `${formatTime(departureMs)} ${lowercaseInitial(formatRideName(leg))}`;
  switch (kind) {
    case 'cancelled':
      return `The ${rideName} from ${leg.fromName} is cancelled.`;
    case 'boardingStopSkipped':
      return `The ${rideName} won't stop at ${leg.fromName}.`;
    case 'alightingStopSkipped':
      return `The ${rideName} won't stop at ${leg.toName}.`;
    case 'missedConnection':
      return `You're likely to miss the ${rideName} from ${leg.fromName}.`;
    case 'overdue':
      return `The ${rideName} may have gone, or be running late.`;
  }
}
