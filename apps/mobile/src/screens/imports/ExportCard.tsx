import type { ExportPart } from '@railside/domain/imports';
import type { ReactElement } from 'react';
import { usePartExport, useRideExport } from '../../api/imports';
import { Button, Card, Column, ErrorNotice, Text } from '../../components';
import { useTranslation } from '../../i18n';
import { formatWith } from '../../i18n/format';

const monthOf = (date: string): string => formatWith(date, { month: 'short', year: 'numeric' });

function PartButton({ part, number }: { part: ExportPart; number: number }): ReactElement {
  const { t } = useTranslation();
  const download = usePartExport(part, number);
  return (
    <>
      <Button
        label={t('imports.part', {
          number,
          from: monthOf(part.firstDate),
          to: monthOf(part.lastDate),
        })}
        icon={download.isSuccess ? 'checkmark-circle' : 'share-outline'}
        variant="secondary"
        busy={download.isPending}
        onPress={() => download.mutate()}
      />
      <ErrorNotice error={download.error} />
    </>
  );
}

export function ExportCard(): ReactElement {
  const { t } = useTranslation();
  const download = useRideExport();
  const parts = download.data;
  return (
    <Card>
      <Column>
        <Text variant="section">{t('imports.exportTitle')}</Text>
        <Text color="secondary">
          {parts ? t('imports.partsHint', { parts: parts.length }) : t('imports.exportHint')}
        </Text>
        <ErrorNotice error={download.error} />
        {parts?.map((part, index) => <PartButton key={index} part={part} number={index + 1} />) ?? (
          <Button
            label={t('imports.export')}
            icon="share-outline"
            variant="secondary"
            busy={download.isPending}
            onPress={() => download.mutate()}
          />
        )}
      </Column>
    </Card>
  );
}
