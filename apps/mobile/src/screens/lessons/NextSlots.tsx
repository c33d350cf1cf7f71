import { HOUR } from '@railside/domain/core';
import type { ReactElement } from 'react';
import { useSlots } from '../../api/slots';
import { Column, QueryView, Row, Text, Touchable } from '../../components';
import { useTranslation } from '../../i18n';
import { formatDay, formatDayTime, formatTime } from '../../i18n/format';
import { useAppNavigation } from '../../navigation/routes';
import { makeStyles } from '../../theme';
import { useSide } from './parts/labels';

const LOOK_AT = 60;
const SHOWN = 3;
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
  const styles = useStyles();
  const isRider = useSide() === 'rider';
  return (
    <QueryView compact query={useSlots(providerId, { limit: LOOK_AT })}>
      {({ items }) =>
        items.length === 0 ? (
          <Text variant="detail" color="secondary">
            {t('booking.slots.none')}
          </Text>
        ) : (
          <Column gap="sm">
            <Text variant="caption" color="secondary">
              {t('booking.slots.nextFree')}
            </Text>
            <Row gap="sm" align="stretch">
              {spread(items).map((startAt) => (
                <Touchable
                  key={startAt}
                  aria-label={formatDayTime(startAt)}
                  disabled={!isRider}
                  style={styles.tile}
                  onPress={() => navigation.navigate('BookLesson', { providerId, startAt })}
                >
                  <Text variant="caption" color="secondary" center>
                    {formatDay(startAt)}
                  </Text>
                  <Text variant="label" color="accent" center>
                    {formatTime(startAt)}
                  </Text>
                </Touchable>
              ))}
            </Row>
          </Column>
        )
      }
    </QueryView>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  tile: {
    flex: 1,
    justifyContent: 'center',
    paddingVertical: space.sm,
    borderRadius: radius.field,
    backgroundColor: colors.field,
  },
}));
