import { isOpenCritique, type CritiqueDetail } from '@railside/domain/critiques';
import type { ReactElement } from 'react';
import { Card, Column, Icon, Row, Text } from '../../components';
import { useTranslation } from '../../i18n';
import { formatDayTime } from '../../i18n/format';

const STEPS = ['requested', 'accepted', 'in_review', 'delivered'] as const;

/** Where an open critique has got to, and when each step happened or is due. */
export function Progress({ critique }: { critique: CritiqueDetail }): ReactElement | null {
  const { t } = useTranslation();
  const { status, requestedAt, acceptedAt, expiresAt } = critique;
  if (!isOpenCritique(status) || !expiresAt) return null;
  const reached = STEPS.findIndex((step) => step === status);
  const when = formatDayTime(expiresAt);
  const notes = {
    requested: formatDayTime(requestedAt),
    accepted: acceptedAt ? formatDayTime(acceptedAt) : t('critiques.answerBy', { when }),
    in_review: null,
    delivered: acceptedAt && t('critiques.dueBy', { when }),
  };
  return (
    <Card role="list">
      {STEPS.map((step, index) => {
        const done = index <= reached;
        return (
          <Row key={step} role="listitem" align="flex-start">
            <Icon
              name={done ? 'checkmark-circle' : 'ellipse-outline'}
              color={done ? 'good' : 'secondary'}
            />
            <Column grow gap="xxs">
              <Text variant="row" color={done ? 'ink' : 'secondary'}>
                {t(`critiques.steps.${step}.${done ? 'done' : 'ahead'}`)}
              </Text>
              {!!notes[step] && (
                <Text variant="detail" color="secondary">
                  {notes[step]}
                </Text>
              )}
            </Column>
          </Row>
        );
      })}
    </Card>
  );
}
