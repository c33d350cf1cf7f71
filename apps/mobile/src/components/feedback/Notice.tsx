import { isOffline } from '@railside/client/api';
import type { PropsWithChildren, ReactElement } from 'react';
import { errorMessage } from '../../i18n/errors';
import { useTranslation } from '../../i18n';
import { makeStyles, tint, useTheme } from '../../theme';
import { Button } from '../controls/Button';
import { Icon, type IconName } from '../display/Icon';
import { Column, Row } from '../layout/Layout';
import { TONE_COLORS, type Tone } from '../display/Pill';
import { Text } from '../display/Text';

interface Props extends PropsWithChildren {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  message?: string;
}

/** A tinted message in the flow of a page. Children are its buttons. */
export function Notice({
  tone = 'accent',
  icon = 'information-circle-outline',
  title,
  message,
  children,
}: Props): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const color = TONE_COLORS[tone];
  return (
    <Column
      role={tone === 'fault' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: tint(colors[color]) }]}
    >
      <Row align="flex-start">
        <Icon name={icon} color={color} />
        <Column grow gap="xxs">
          {!!title && <Text variant="row">{title}</Text>}
          {!!message && <Text>{message}</Text>}
        </Column>
      </Row>
      {children}
    </Column>
  );
}

/** Why an action failed, with Retry if it was for want of a connection. Nothing, if it did not. */
export function ErrorNotice({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry?: () => unknown;
}): ReactElement | null {
  const { t } = useTranslation();
  if (!error) return null;
  const offline = isOffline(error);
  return (
    <Notice
      tone="fault"
      icon={offline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      title={errorMessage(error)}
    >
      {offline && onRetry && (
        <Button small variant="secondary" label={t('common.retry')} onPress={onRetry} />
      )}
    </Notice>
  );
}

const useStyles = makeStyles(({ radius, space }) => ({
  notice: { borderRadius: radius.field, padding: space.gap },
}));
