import {
  MAX_REPORT_REASON,
  REPORT_WINDOW_DAYS,
  newReportSchema,
  type Report,
  type ReportKind,
} from '@railside/domain/safety';
import type { ReactElement } from 'react';
import { useFileReport, useOwnReport } from '../../api/safety';
import {
  Button,
  Card,
  ErrorNotice,
  Pill,
  QueryView,
  Row,
  Screen,
  Text,
  TextField,
  toast,
  useDiscardGuard,
  useFormDraft,
  useZodForm,
} from '../../components';
import { useTranslation } from '../../i18n';
import { formatDate } from '../../i18n/format';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';

const TONES = { open: 'waiting', refunded: 'good', hidden: 'good', dismissed: 'neutral' } as const;

function FiledReport({ report }: { report: Report }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <Row wrap justify="space-between">
        <Text variant="row">
          {t('safety.report.filed', { date: formatDate(report.createdAt) })}
        </Text>
        <Pill tone={TONES[report.status]} label={t(`safety.report.status.${report.status}`)} />
      </Row>
      <Text color="secondary">{report.reason}</Text>
      <Text>{report.answer ?? t('safety.report.waiting')}</Text>
    </Card>
  );
}

interface FormProps {
  kind: ReportKind;
  targetId: string;
  /** An earlier report of the same thing. Its draft outlives it if its answer was lost. */
  earlierId: string | undefined;
}

function ReportForm({ kind, targetId, earlierId = 'first' }: FormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const form = useZodForm(newReportSchema, { kind, targetId, reason: '' });
  const draft = useFormDraft(`report/${targetId}/${earlierId}`, form);
  const guard = useDiscardGuard(form.formState.isDirty, draft);
  const file = useFileReport(() => {
    toast.success(t('safety.report.sent'), t('safety.report.waiting'));
    guard.release();
    navigation.goBack();
  });
  const send = form.handleSubmit((body) => file.mutate({ body }));
  return (
    <>
      <Text color="secondary">
        {t(`safety.report.about.${kind}`, { days: REPORT_WINDOW_DAYS })}
      </Text>
      <TextField
        control={form.control}
        name="reason"
        label={t('safety.report.reason')}
        multiline
        limit={MAX_REPORT_REASON}
      />
      <ErrorNotice error={file.error} onRetry={send} />
      <Button label={t('safety.report.send')} busy={file.isPending} onPress={send} />
      {guard.dialog}
    </>
  );
}

export function ReportScreen({ route }: ScreenProps<'Report'>): ReactElement {
  const { kind, id } = route.params;
  const { t } = useTranslation();
  const query = useOwnReport(id);
  const canRepeat = kind === 'review' || kind === 'profile';
  return (
    <Screen title={t(`safety.report.titles.${kind}`)} onRefresh={query.refetch}>
      <QueryView query={query}>
        {({ report }) => (
          <>
            {report && <FiledReport report={report} />}
            {(!report || (canRepeat && report.status === 'dismissed')) && (
              <ReportForm kind={kind} targetId={id} earlierId={report?.id} />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
