import type { ReactElement } from 'react';
import { useRideImport } from '../../api/imports';
import { Button, Card, Column, ErrorNotice, Screen, Text, toast } from '../../components';
import { pickDocument } from '../../device/system/documents';
import { useTranslation } from '../../i18n';
import { openTab, type ScreenProps } from '../../navigation/routes';
import { DateOrderQuestion } from './DateOrderQuestion';
import { ExportCard } from './ExportCard';
import { ImportPreview } from './ImportPreview';

export function ImportRidesScreen({ navigation }: ScreenProps<'ImportRides'>): ReactElement {
  const { t } = useTranslation();
  const [preview, commit] = [useRideImport(), useRideImport()];
  const { data: report, variables: asked } = preview;

  async function choose(): Promise<void> {
    const file = await pickDocument().catch(toast.error);
    if (!file) return;
    commit.reset();
    preview.mutate({ file, preview: true });
  }

  function finish({ newRides }: { newRides: number }): void {
    toast.success(t('imports.added', { count: newRides }));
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
        <ExportCard />
      </Screen>
    );
  }

  const footer = !report.dateQuestion && report.newRides > 0 && (
    <Column>
      <ErrorNotice error={commit.error} />
      <Button
        label={t('imports.add', { count: report.newRides })}
        busy={commit.isPending}
        onPress={() => commit.mutate({ ...asked, preview: false }, { onSuccess: finish })}
      />
    </Column>
  );
  return (
    <Screen title={asked.file.name} footer={footer}>
      {report.dateQuestion ? (
        <DateOrderQuestion
          question={report.dateQuestion}
          onAnswer={(dateOrder) => preview.mutate({ ...asked, dateOrder })}
        />
      ) : (
        <ImportPreview report={report} />
      )}
      <Button label={t('imports.chooseAnother')} variant="secondary" onPress={choose} />
    </Screen>
  );
}
