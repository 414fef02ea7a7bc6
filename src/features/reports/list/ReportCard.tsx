import { View } from 'react-native';

import { formatCount } from '@/shared/text/format-count';
import { joinSpokenParts } from '@/shared/text/join-parts';
import { formatDateTime, formatDayAndMonth } from '@/shared/time/format-time';
import { DAY_MS, getLondonDate } from '@/shared/time/london-time';
import { Card, StatusPill, Text } from '@/shared/ui';

import { CATEGORY_LABELS } from '../report-categories';
import { ReportPhoto } from '../ReportPhoto';
import { STATUS_STYLES, type ItemStatus, type ReportItem } from './report-items';

const PROGRESS_STEPS: ItemStatus[] = ['submitted', 'acknowledged', 'scheduled', 'resolved'];

function ProgressBar({ status }: { status: ItemStatus }) {
  const reachedClassName = status === 'resolved' ? 'bg-success' : 'bg-info';
  return (
    <View className="flex-row gap-1">
      {PROGRESS_STEPS.map((step, index) => (
        <View key={step} className="shrink grow gap-1.5">
          <View
            className={`h-1 rounded-full ${index <= PROGRESS_STEPS.indexOf(status) ? reachedClassName : 'bg-outline-variant'}`}
          />
          {/* The status pill says the same at any text size. */}
          <Text variant="caption" numberOfLines={1}>
            {STATUS_STYLES[step].label}
          </Text>
        </View>
      ))}
    </View>
  );
}

/** The line that replaces the progress bar, for a report that is not on its way to a repair. */
function describeItem({ status, queuedReport, photos, history }: ReportItem, isSending: boolean): string | undefined {
  if (status === 'rejected') return history.at(-1)?.note ?? "The council won't be taking this further.";
  if (!queuedReport) return undefined;
  const photoCount = formatCount(photos.length, 'photo');
  return (
    queuedReport.refusalMessage ??
    (isSending ? `Sending now, with ${photoCount}.` : `Saved on this phone, with ${photoCount}.`)
  );
}

interface ReportCardProps {
  item: ReportItem;
  isSending: boolean;
  nowMs: number;
  onPress(): void;
}

export function ReportCard({ item, isSending, nowMs, onPress }: ReportCardProps) {
  const title = CATEGORY_LABELS[item.category];
  const status = STATUS_STYLES[item.status];
  const isRecent = nowMs - Date.parse(item.createdAt) < DAY_MS;
  const date = isRecent ? formatDateTime(item.createdAt, nowMs) : formatDayAndMonth(getLondonDate(item.createdAt));
  const description = describeItem(item, isSending);

  return (
    <Card
      className="gap-3"
      accessibilityLabel={joinSpokenParts(title, status.label, item.stopName, date, description)}
      onPress={onPress}
    >
      <View className="flex-row items-center gap-3">
        <ReportPhoto source={item.photos[0]?.thumbnail} className="h-14 w-14 rounded-tile" />
        <View className="flex-1">
          <View className="flex-row flex-wrap items-center justify-between gap-x-2">
            <Text variant="strong" className="shrink">
              {title}
            </Text>
            <StatusPill {...status} />
          </View>
          <Text variant="supporting">{item.stopName}</Text>
          <Text variant="supporting">{date}</Text>
        </View>
      </View>
      {description ? (
        <Text variant="supporting" color={item.status === 'refused' ? 'error' : undefined}>
          {description}
        </Text>
      ) : (
        <ProgressBar status={item.status} />
      )}
    </Card>
  );
}
