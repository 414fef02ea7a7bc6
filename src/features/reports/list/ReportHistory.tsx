import { View } from 'react-native';

import { joinSpokenParts } from '@/shared/text/join-parts';
import { formatDateTime } from '@/shared/time/format-time';
import { useNow } from '@/shared/time/useNow';
import { Card, Text } from '@/shared/ui';

import type { Report } from '../api';
import { STATUS_STYLES } from './report-items';

const DOT_CLASS_NAMES: Partial<Record<Report['status'], string>> = { resolved: 'bg-success', rejected: 'bg-outline' };

/** The status changes on a rail, latest first. */
export function ReportHistory({ history }: { history: Report['history'] }) {
  const nowMs = useNow();
  return (
    <Card>
      {[...history].reverse().map(({ status, changedAt, note }, index) => {
        const isOldest = index === history.length - 1;
        const { label } = STATUS_STYLES[status];
        const time = formatDateTime(changedAt, nowMs);
        return (
          <View
            key={index}
            accessible
            role="group"
            aria-label={joinSpokenParts(label, time, note)}
            className="flex-row gap-3"
          >
            <View className="items-center">
              <View
                className={`mt-1.5 h-3 w-3 rounded-full ${index === 0 ? (DOT_CLASS_NAMES[status] ?? 'bg-info') : 'border-2 border-outline'}`}
              />
              {!isOldest && <View className="-mb-0.5 mt-1 w-0.5 flex-1 rounded-full bg-outline-variant" />}
            </View>
            <View className={`flex-1 gap-0.5 ${isOldest ? '' : 'pb-4'}`}>
              <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
                <Text variant="strong">{label}</Text>
                <Text variant="supporting">{time}</Text>
              </View>
              {note ? <Text color="foreground-secondary">{note}</Text> : null}
            </View>
          </View>
        );
      })}
    </Card>
  );
}
