import { useState, type ReactElement } from 'react';
import { ListRow, Row, Sheet, Text } from '../../../components';
import { useTranslation } from '../../../i18n';
import { PocketButton } from '../SeatChoice';

const STEPS = ['stand', 'pair', 'join'] as const;

export function PocketPhoneRow({ lessonId }: { lessonId?: string }): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const title = t('call.check.pocket.title');
  return (
    <>
      <ListRow
        icon="phone-portrait-outline"
        title={title}
        subtitle={t('call.check.pocket.why')}
        onPress={() => setOpen(true)}
      />
      <Sheet visible={open} title={title} onClose={() => setOpen(false)}>
        {STEPS.map((step, index) => (
          <Row key={step} align="flex-start">
            <Text variant="row" color="accent">
              {index + 1}
            </Text>
            <Text style={{ flex: 1 }}>{t(`call.check.pocket.${step}`)}</Text>
          </Row>
        ))}
        <Text variant="detail" color="secondary">
          {t('call.check.pocket.fallback')}
        </Text>
        {lessonId && <PocketButton lessonId={lessonId} />}
      </Sheet>
    </>
  );
}
