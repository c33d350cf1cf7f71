import { Component, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../../i18n';
import { makeStyles } from '../../theme';
import { Button } from '../controls/Button';
import { EmptyState } from './States';

export function Crashed({ onRetry }: { onRetry: () => unknown }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.page}>
      <EmptyState icon="horse" title={t('common.crash.title')} message={t('common.crash.message')}>
        <Button label={t('common.crash.action')} onPress={onRetry} />
      </EmptyState>
    </View>
  );
}

/** Catches a screen that fails to draw. React has already logged the error. */
export class ErrorBoundary extends Component<PropsWithChildren, { failed: boolean }> {
  override state = { failed: false };

  static getDerivedStateFromError(): { failed: boolean } {
    return { failed: true };
  }

  override render(): ReactNode {
    if (!this.state.failed) return this.props.children;
    return <Crashed onRetry={() => this.setState({ failed: false })} />;
  }
}

const useStyles = makeStyles(({ colors, space }) => ({
  page: { flex: 1, padding: space.form, backgroundColor: colors.page },
}));
