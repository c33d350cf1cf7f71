import { isOffline, isRefused } from '@railside/client/api';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useTranslation } from '../../i18n';
import { errorMessage } from '../../i18n/errors';
import { makeStyles, useTheme } from '../../theme';
import { Button } from '../controls/Button';
import { GradientFrame } from '../layout/Card';
import { Icon, type IconName } from '../display/Icon';
import { Column } from '../layout/Layout';
import { Text } from '../display/Text';

interface EmptyProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  message?: string;
  /** For one section of a page: no emblem, and little room. */
  compact?: boolean;
}

/** Says what is missing. Children are the buttons that put it right. */
export function EmptyState({ icon, title, message, compact, children }: EmptyProps): ReactElement {
  const { size } = useTheme();
  const styles = useStyles();
  return (
    <Column style={compact ? styles.compact : styles.page}>
      <Column align="center" gap="sm">
        {compact ? (
          <Icon name={icon} color="secondary" size={size.iconLarge} />
        ) : (
          <GradientFrame style={styles.emblem} contentStyle={styles.centred}>
            <Icon name={icon} size={size.button} />
          </GradientFrame>
        )}
        <Text variant={compact ? 'row' : 'section'} center>
          {title}
        </Text>
        {!!message && (
          <Text variant={compact ? 'detail' : 'body'} color="secondary" center>
            {message}
          </Text>
        )}
      </Column>
      {!!children && <Column style={styles.actions}>{children}</Column>}
    </Column>
  );
}

export function LoadingState({ compact }: { compact?: boolean }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Column style={compact ? styles.compact : styles.page}>
      <ActivityIndicator
        aria-label={t('common.loading')}
        color={colors.accent}
        size={compact ? 'small' : 'large'}
      />
    </Column>
  );
}

interface ErrorProps {
  error: unknown;
  onRetry: () => unknown;
  compact?: boolean;
}

export function ErrorState({ error, onRetry, compact }: ErrorProps): ReactElement {
  const { t } = useTranslation();
  const offline = isOffline(error);
  return (
    <EmptyState
      compact={compact}
      icon={offline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      title={t(offline ? 'common.offline' : 'common.failed')}
      message={offline ? t('common.offlineHint') : errorMessage(error)}
    >
      <Button variant="secondary" small={compact} label={t('common.retry')} onPress={onRetry} />
    </EmptyState>
  );
}

interface QueryViewProps<Data> {
  query: { data: Data | undefined; error: unknown; refetch: () => unknown };
  compact?: boolean;
  children: (data: Data) => ReactNode;
}

/** A query's data, or why there is none. Data already held stays on show when the signal goes. */
export function QueryView<Data>({ query, compact, children }: QueryViewProps<Data>): ReactNode {
  if (query.data !== undefined && !isRefused(query.error)) return children(query.data);
  if (query.error)
    return <ErrorState error={query.error} onRetry={query.refetch} compact={compact} />;
  return <LoadingState compact={compact} />;
}

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
  page: { flexGrow: 1, justifyContent: 'center', paddingVertical: space.xl },
  compact: { padding: space.card, borderRadius: radius.card, backgroundColor: colors.card },
  emblem: { width: size.emblem, height: size.emblem, marginBottom: space.gap },
  centred: { alignItems: 'center', justifyContent: 'center' },
  actions: { marginTop: space.xs },
}));
