import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { invalidate } from '../../api/queryClient';
import { useLedger } from '../../api/wallet';
import {
  EmptyState,
  PagedList,
  PageTitle,
  Row,
  Screen,
  Section,
  usePageStyle,
  useTwoColumns,
} from '../../components';
import { makeStyles } from '../../theme';
import { LedgerRow } from './parts';

interface Props extends PropsWithChildren {
  title: string;
  history: { title: string; empty: string; emptyHint: string };
}

/** A tab of totals over the user's ledger entries, or beside them where there is room. */
export function LedgerPage({ title, history, children }: Props): ReactElement {
  const beside = useTwoColumns();
  const page = usePageStyle();
  const styles = useStyles();
  return (
    <Screen scroll={false} width="wide" title={beside ? title : undefined}>
      <Row grow gap="xxs" align="stretch" style={styles.both}>
        {beside && (
          <ScrollView style={styles.totals} contentContainerStyle={page} tabIndex={0}>
            {children}
          </ScrollView>
        )}
        <PagedList
          ruled
          query={useLedger()}
          keyOf={({ id }) => String(id)}
          renderItem={(line) => <LedgerRow line={line} />}
          onRefresh={() => invalidate('wallet')}
          empty={
            <EmptyState
              compact
              icon="receipt-outline"
              title={history.empty}
              message={history.emptyHint}
            />
          }
          header={
            <>
              {!beside && <PageTitle title={title} />}
              {!beside && children}
              <Section title={history.title} />
            </>
          }
        />
      </Row>
    </Screen>
  );
}

const useStyles = makeStyles(({ size }) => ({
  both: { width: '100%', maxWidth: size.widePage, alignSelf: 'center' },
  totals: { flexGrow: 0, flexShrink: 0, width: '44%' },
}));
