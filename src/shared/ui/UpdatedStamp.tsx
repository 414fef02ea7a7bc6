import { formatUpdatedStamp } from '../time/format-time';
import { MINUTE_MS } from '../time/london-time';
import { useNow } from '../time/useNow';
import { Text } from './Text';

/** "Updated 08:15", for a header's subtitle. Undefined until there is data. */
export function useUpdatedStamp(updatedAtMs: number | undefined): string | undefined {
  const nowMs = useNow(MINUTE_MS);
  return updatedAtMs ? formatUpdatedStamp(updatedAtMs, nowMs) : undefined;
}

export function UpdatedStamp({ updatedAtMs }: { updatedAtMs: number | undefined }) {
  const stamp = useUpdatedStamp(updatedAtMs);
  return stamp ? <Text variant="supporting">{stamp}</Text> : null;
}
