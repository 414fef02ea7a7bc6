import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useCallback, useState } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import uuid from 'react-native-uuid';

import { SignInGate, useRequireSession } from '@/features/account';
import { formatStopLabel, useStops } from '@/features/stops';
import { openInTab, useAppNavigation, type ScreenProps } from '@/navigation/routes';
import { DOMAIN_RULES } from '@/shared/api/generated/domain-rules';
import { usePlatform } from '@/shared/platform/PlatformProvider';
import {
  Banner,
  Button,
  Card,
  ChipGroup,
  Field,
  FormErrorSummary,
  FormTextField,
  playSuccessHaptic,
  QueryView,
  Screen,
  ScreenHeader,
  SkeletonRows,
  useDiscardConfirmation,
} from '@/shared/ui';

import type { QueuedReport, ReportDraft } from '../queue/report-queue';
import { useReportQueue } from '../queue/ReportQueueProvider';
import { CATEGORY_LABELS, categorySchema } from '../report-categories';
import { OpenReportsNotice } from './OpenReportsNotice';
import { PhotoField } from './PhotoField';
import { createReportDefaults, reportFormSchema } from './report-form';
import { StopField } from './StopField';
import { useFormRecovery } from './useFormRecovery';

const TITLE = 'Report damage';
const CATEGORY_OPTIONS = categorySchema.options.map((value) => ({ value, label: CATEGORY_LABELS[value] }));

export function ReportDamageScreen({ route }: ScreenProps<'ReportDamage'>) {
  const { queuedReports } = useReportQueue();
  const { stopId, queuedReportId } = route.params ?? {};
  return (
    <SignInGate
      isForm
      screenTitle={TITLE}
      icon="construct-outline"
      title="Sign in to report damage"
      message="Then you can follow the repair, and we'll tell you when it's done."
    >
      <ReportForm stopId={stopId} editedReport={queuedReports.find(({ id }) => id === queuedReportId)} />
    </SignInGate>
  );
}

function ReportForm({ stopId, editedReport }: { stopId?: string; editedReport?: QueuedReport }) {
  const navigation = useAppNavigation();
  const { files } = usePlatform();
  const { openQueue } = useReportQueue();
  const requireSession = useRequireSession();
  const stopsQuery = useStops();
  const [reportId] = useState(() => editedReport?.id ?? uuid.v4());

  const { control, handleSubmit, formState, getValues, reset, resetField, setError } = useForm({
    resolver: zodResolver(reportFormSchema),
    defaultValues: createReportDefaults(stopId, editedReport, files),
  });
  const stopField = useController({ control, name: 'stopId' });
  const category = useController({ control, name: 'category' });
  const photos = useController({ control, name: 'photos' });
  const description = useWatch({ control, name: 'description' });
  const stop = stopsQuery.data?.stopsById.get(stopField.field.value);
  // A suggestion becomes the default value, so that it does not count as unsaved input.
  const suggestStop = useCallback((defaultValue: string) => resetField('stopId', { defaultValue }), [resetField]);
  useDiscardConfirmation(formState.isDirty);
  useFormRecovery({ isEnabled: !editedReport, stopId, getValues, reset });

  // Every report goes through the queue, online or not, so there is one way of sending and nothing is lost.
  const saving = useMutation({
    mutationFn: ({ userId, draft }: { userId: string; draft: ReportDraft }) => openQueue(userId).saveReport(draft),
    onSuccess() {
      playSuccessHaptic();
      openInTab(navigation, 'Services', 'MyReports');
    },
  });

  const submitForm = handleSubmit(async (values) => {
    if (!stop) return setError('stopId', { message: 'Choose the stop' });
    const session = await requireSession();
    if (session)
      saving.mutate({ userId: session.userId, draft: { ...values, id: reportId, stopName: formatStopLabel(stop) } });
  });

  return (
    <Screen
      header={<ScreenHeader title={TITLE} subtitle="Goes straight to the council" />}
      footer={
        <>
          {saving.isError && (
            <Banner tone="error" message="We couldn't save your report. Check that your phone has free space." />
          )}
          <FormErrorSummary formState={formState} />
          <Button label="Send report" isLoading={saving.isPending} onPress={submitForm} />
        </>
      }
    >
      <QueryView
        query={stopsQuery}
        skeleton={
          <Card padding="rows">
            <SkeletonRows rowCount={1} label="Loading stops" />
          </Card>
        }
        failed={{ title: "The stops didn't load" }}
        offline={{ message: 'The list of stops will load as soon as you have a signal.' }}
      >
        {(catalogue) => (
          <StopField
            catalogue={catalogue}
            stop={stop}
            error={stopField.fieldState.error?.message}
            onChange={stopField.field.onChange}
            onSuggest={suggestStop}
          />
        )}
      </QueryView>
      {stop && <OpenReportsNotice stopId={stop.id} />}
      <View className="gap-4 pt-1">
        <Field label="What's wrong?" error={category.fieldState.error?.message}>
          <ChipGroup
            label="What's wrong?"
            options={CATEGORY_OPTIONS}
            value={category.field.value ?? undefined}
            onChange={category.field.onChange}
          />
        </Field>
        <FormTextField
          control={control}
          name="description"
          label="Describe it"
          note={`${description.length} / ${DOMAIN_RULES.report.maxDescriptionLength}`}
          multiline
        />
        <PhotoField
          photos={photos.field.value}
          error={photos.fieldState.error?.message}
          onChange={photos.field.onChange}
        />
      </View>
    </Screen>
  );
}
