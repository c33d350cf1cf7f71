import type { ImportReport } from '@railside/domain/imports';
import { useState, type ReactElement } from 'react';
import { useRideImport, type ImportRequest } from '../../api/imports';
import { Button, Card, Column, ErrorNotice, Screen, Text, toast } from '../../components';
import { pickDocument } from '../../device/system/documents';
import { useTranslation } from '../../i18n';
import { openTab, type ScreenProps } from '../../navigation/routes';
import { ColumnMatching } from './ColumnMatching';
import { DateOrderQuestion } from './DateOrderQuestion';
import { ExportCard } from './ExportCard';
import { ImportPreview } from './ImportPreview';
import { PastImports } from './PastImports';
import { SimilarRides } from './SimilarRides';

const changesOf = ({ newRides, newCare, newPlans, updatedRides }: ImportReport): number =>
  newRides + newCare + newPlans + updatedRides;

export function ImportRidesScreen({ navigation }: ScreenProps<'ImportRides'>): ReactElement {
  const { t } = useTranslation();
  const [preview, commit] = [useRideImport(), useRideImport()];
  // The last report stays on screen while the file is read again with a new answer.
  const [report, setReport] = useState<ImportReport>();
  const [matching, setMatching] = useState(false);
  const asked = preview.variables;

  function read(request: ImportRequest): void {
    commit.reset();
    preview.mutate(request, { onSuccess: setReport });
  }

  async function choose(): Promise<void> {
    const file = await pickDocument().catch(toast.error);
    if (!file) return;
    setReport(undefined);
    setMatching(false);
    read({ file, preview: true });
  }

  function finish(saved: ImportReport): void {
    const count = changesOf(saved);
    toast.success(t(count === saved.newRides ? 'imports.added' : 'imports.saved', { count }));
    openTab(navigation, 'Horses');
  }

  if (!report || !asked) {
    return (
      <Screen title={t('imports.title')}>
        <Card>
          <Column>
            <Text variant="section">{t('imports.importTitle')}</Text>
            <Text color="secondary">{t('imports.importHint')}</Text>
            <ErrorNotice error={preview.error} />
            <Button
              label={t('imports.choose')}
              icon="document-outline"
              busy={preview.isPending}
              onPress={choose}
            />
          </Column>
        </Card>
        <PastImports />
        <ExportCard />
      </Screen>
    );
  }

  const answer = (options: Partial<ImportRequest>): void => read({ ...asked, ...options });
  const chosen = { columns: asked.columns ?? {}, types: asked.types ?? {} };
  const failure = (
    <ErrorNotice
      error={preview.error ?? commit.error}
      onRetry={preview.error ? () => answer({}) : undefined}
    />
  );

  if (matching || report.columnQuestion) {
    const done = (): void => {
      setMatching(false);
      if (report.columnQuestion) answer(chosen);
    };
    return (
      <Screen
        key="matching"
        title={asked.file.name}
        footer={
          <>
            {failure}
            <Button label={t('imports.showPreview')} busy={preview.isPending} onPress={done} />
          </>
        }
      >
        <ColumnMatching
          report={report}
          chosen={chosen}
          onChange={(next) => {
            setMatching(true);
            answer(next);
          }}
        />
      </Screen>
    );
  }

  const count = changesOf(report);
  // What is saved is always what the screen shows.
  const footer = (preview.error ?? (!report.dateQuestion && count > 0)) && (
    <>
      {failure}
      {!preview.error && (
        <Button
          label={t(count === report.newRides ? 'imports.add' : 'imports.save', { count })}
          busy={commit.isPending || preview.isPending}
          onPress={() => commit.mutate({ ...asked, preview: false }, { onSuccess: finish })}
        />
      )}
    </>
  );
  return (
    <Screen title={asked.file.name} footer={footer}>
      {report.dateQuestion ? (
        <DateOrderQuestion
          question={report.dateQuestion}
          onAnswer={(dateOrder) => answer({ dateOrder })}
        />
      ) : (
        <ImportPreview report={report}>
          <Button
            variant="secondary"
            icon="options-outline"
            label={t('imports.matchColumns')}
            onPress={() => setMatching(true)}
          />
          <SimilarRides report={report} chosen={asked} onChange={answer} />
        </ImportPreview>
      )}
      <Button label={t('imports.chooseAnother')} variant="plain" onPress={choose} />
    </Screen>
  );
}
