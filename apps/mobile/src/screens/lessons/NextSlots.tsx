import { HOUR } from '@railside/domain/core';
import type { ReactElement } from 'react';
import { useSlots } from '../../api/slots';
import { Chip, QueryView, Row, Text } from '../../components';
import { useTranslation } from '../../i18n';
import { formatDayTime } from '../../i18n/format';
import { useAppNavigation } from '../../navigation/routes';
import { useSide } from './parts/labels';

const LOOK_AT = 60;
const SHOWN = 4;
const APART_MS = 3 * HOUR;

/** Neighbouring quarter hours say little, so the few on show are spread out. */
function spread(starts: string[]): string[] {
  const picked: string[] = [];
  for (const start of starts) {
    const last = picked.at(-1);
    if (!last || Date.parse(start) - Date.parse(last) >= APART_MS) picked.push(start);
  }
  return picked.slice(0, SHOWN);
}

/** A provider's next free times. Each opens the booking at that time. */
export function NextSlots({ providerId }: { providerId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isRider = useSide() === 'rider';
  return (
    <QueryView compact query={useSlots(providerId, { limit: LOOK_AT })}>
      {({ items }) =>
        items.length === 0 ? (
          <Text variant="detail" color="secondary">
            {t('lessons.slots.none')}
          </Text>
        ) : (
          <Row wrap gap="sm">
            {spread(items).map((startAt) => (
              <Chip
                key={startAt}
                label={formatDayTime(startAt)}
                disabled={!isRider}
                onPress={() => navigation.navigate('BookLesson', { providerId, startAt })}
              />
            ))}
          </Row>
        )
      }
    </QueryView>
  );
}
