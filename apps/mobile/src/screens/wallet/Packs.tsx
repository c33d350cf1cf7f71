import type { ReactElement } from 'react';
import { useServerInfo } from '../../api/account';
import { useBuyPack, usePacks, useWaitingReceipts } from '../../api/purchases';
import { Card, ErrorNotice, Notice, QueryView, Row, Text, toast } from '../../components';
import { useTranslation } from '../../i18n';
import { formatNumber } from '../../i18n/format';
import { makeStyles } from '../../theme';

/** The packs on sale, or why none can be bought. */
export function Packs({ onBought }: { onBought?: () => void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const info = useServerInfo().data;
  const packs = usePacks();
  const buy = useBuyPack();
  const waiting = useWaitingReceipts() > 0 && !buy.isPending;

  if (info?.billing === false) return <Notice message={t('wallet.errors.billing_off')} />;
  return (
    <>
      {waiting && (
        <Notice
          tone="waiting"
          icon="time-outline"
          title={t('wallet.waiting')}
          message={t('wallet.waitingHint')}
        />
      )}
      <QueryView compact query={packs}>
        {(items) => (
          <Row gap="sm" align="stretch">
            {items.map(({ id, credits: count, price }) => (
              <Card
                key={id}
                aria-label={t('wallet.buyPack', { count })}
                disabled={buy.isPending}
                style={styles.pack}
                onPress={() =>
                  buy.mutate(id, {
                    onSuccess(outcome) {
                      if (outcome !== 'credited') return;
                      toast.success(t('wallet.added', { count }));
                      onBought?.();
                    },
                  })
                }
              >
                <Text variant="headline" maxFontSizeMultiplier={1.3}>
                  {formatNumber(count)}
                </Text>
                <Text variant="caption" color="accent" center>
                  {price ?? t('wallet.unit', { count })}
                </Text>
              </Card>
            ))}
          </Row>
        )}
      </QueryView>
      <ErrorNotice error={buy.error} />
      <Text variant="detail" color="secondary">
        {t(info?.demo ? 'wallet.demoBilling' : 'wallet.neverExpire')}
      </Text>
    </>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  pack: {
    flex: 1,
    alignItems: 'center',
    gap: space.xxs,
    paddingHorizontal: space.xxs,
    backgroundColor: colors.field,
  },
}));
