import type { Critique } from '@railside/domain/critiques';
import type { ReactElement } from 'react';
import { useUser } from '../../context/session';
import { useTranslation } from '../../i18n';
import { formatDayTime } from '../../i18n/format';
import { useAppNavigation } from '../../navigation/routes';
import { Row } from '../layout/Layout';
import { ListRow } from '../layout/ListRow';
import { useIsSelected } from '../layout/panes';
import { RideThumbnail } from '../media/RideThumbnail';
import { Pill } from '../display/Pill';
import { Text } from '../display/Text';
import { YoungRiderPill } from '../safety/YoungRider';
import { DraftPill } from './DraftPill';
import { critiqueTitle, statusPill, timeLeftPill } from './labels';

interface Props {
  critique: Critique;
  /** Shows the time left, counted from this instant. */
  now?: number;
}

export function CritiqueRow({ critique, now }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const coaching = useUser().id === critique.providerId;
  const { id, status, expiresAt, questions } = critique;
  return (
    <ListRow
      testID="critique-row"
      title={coaching ? critique.riderName : critique.providerName}
      subtitle={critiqueTitle(critique)}
      thumbnail={<RideThumbnail thumbnailKey={critique.posterKey} />}
      selected={useIsSelected('Critique', { critiqueId: id })}
      onPress={() => navigation.navigate('Critique', { critiqueId: id })}
    >
      {coaching && !!expiresAt && !!questions && (
        <Text variant="detail" numberOfLines={2}>
          {questions}
        </Text>
      )}
      <Row wrap gap="xs">
        <Pill {...statusPill(critique)} />
        <DraftPill critique={critique} />
        {!!now && !!expiresAt && <Pill {...timeLeftPill(expiresAt, now)} />}
        <YoungRiderPill name={critique.youngRider} />
      </Row>
      {!coaching && !!expiresAt && (
        <Text variant="caption" color="secondary">
          {t(status === 'requested' ? 'critiques.answerBy' : 'critiques.dueBy', {
            when: formatDayTime(expiresAt),
          })}
        </Text>
      )}
    </ListRow>
  );
}
