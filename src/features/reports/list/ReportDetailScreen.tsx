import { View } from 'react-native';

import { SignInGate } from '@/features/account';
import { useAppNavigation, type ScreenProps } from '@/navigation/routes';
import { usePlatform } from '@/shared/platform/PlatformProvider';
import {
  Banner,
  Button,
  Card,
  QueryView,
  RefreshButton,
  Screen,
  ScreenHeader,
  Section,
  StateCard,
  StatusPill,
  Text,
} from '@/shared/ui';

import type { QueuedReport } from '../queue/report-queue';
import { useReportQueue } from '../queue/ReportQueueProvider';
import { CATEGORY_LABELS } from '../report-categories';
import { DeliveryBanner } from './DeliveryBanner';
import { PhotoGallery } from './PhotoGallery';
import { STATUS_STYLES, type ReportItem } from './report-items';
import { ReportHistory } from './ReportHistory';
import { useReportItems } from './useReportItems';

const TITLE = 'Your report';

const DISCARD_CONFIRMATION = {
  title: 'Discard this report?',
  message: "It hasn't been sent, and its photos will be removed from the app.",
  confirmLabel: 'Discard',
  cancelLabel: 'Keep report',
  isDestructive: true,
};

export function ReportDetailScreen({ route }: ScreenProps<'ReportDetail'>) {
  const { items, query } = useReportItems();
  const item = items.find(({ id }) => id === route.params.reportId);
  return (
    <SignInGate
      screenTitle={TITLE}
      icon="document-text-outline"
      title="Sign in to see this report"
      message="Use the e-mail address you reported it with."
    >
      <Screen
        header={
          <ScreenHeader
            title={item ? CATEGORY_LABELS[item.category] : TITLE}
            subtitle={item?.stopName}
            trailing={<RefreshButton onRefresh={query.refetch} />}
          />
        }
        footer={item?.queuedReport && <QueuedReportActions report={item.queuedReport} />}
        onRefresh={query.refetch}
      >
        {item ? (
          <ReportContent item={item} />
        ) : (
          <QueryView query={query}>
            {() => (
              <StateCard
                icon="document-text-outline"
                title="Report not found"
                message="It isn't one of this account's reports."
              />
            )}
          </QueryView>
        )}
      </Screen>
    </SignInGate>
  );
}

function ReportContent({ item }: { item: ReportItem }) {
  return (
    <>
      {item.status === 'pending' && <DeliveryBanner pendingCount={1} />}
      {item.queuedReport?.refusalMessage ? <Banner tone="error" message={item.queuedReport.refusalMessage} /> : null}
      <PhotoGallery photos={item.photos} />
      <Card className="gap-1.5">
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <Text variant="label">What you told us</Text>
          <StatusPill {...STATUS_STYLES[item.status]} />
        </View>
        <Text>{item.description}</Text>
      </Card>
      {item.history.length > 0 && (
        <Section title="History">
          <ReportHistory history={item.history} />
        </Section>
      )}
    </>
  );
}

function QueuedReportActions({ report }: { report: QueuedReport }) {
  const navigation = useAppNavigation();
  const { requestConfirmation } = usePlatform();
  const { queue, sendingReportId } = useReportQueue();

  async function confirmDiscard() {
    if (!(await requestConfirmation(DISCARD_CONFIRMATION))) return;
    navigation.goBack();
    await queue.removeReport(report);
  }

  // A pending report is not editable: the server may already have it, and would then ignore the changes.
  if (!report.refusalMessage) {
    return (
      <Button
        variant="destructive"
        label="Discard report"
        isDisabled={report.id === sendingReportId}
        onPress={confirmDiscard}
      />
    );
  }
  return (
    <>
      <Button label="Edit report" onPress={() => navigation.navigate('ReportDamage', { queuedReportId: report.id })} />
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant="secondary"
          label="Send again"
          className="grow"
          onPress={() => queue.setRefusal(report.id, undefined)}
        />
        <Button variant="destructive" label="Discard report" className="grow" onPress={confirmDiscard} />
      </View>
    </>
  );
}
