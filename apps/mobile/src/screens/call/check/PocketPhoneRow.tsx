import { useState, type ReactElement } from 'react';
import { Button, ListRow, Row, Sheet, Text } from '../../../components';
import { useTranslation } from '../../../i18n';
import { useAppNavigation } from '../../../navigation/routes';

const STEPS = ['stand', 'pair', 'join'] as const;

export function PocketPhoneRow({ lessonId }: { lessonId?: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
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
        {lessonId && (
          <Button
            label={t('call.check.pocket.useThis')}
            onPress={() => navigation.replace('Room', { lessonId, seat: 'pocket' })}
          />
        )}
      </Sheet>
    </>
  );
}
