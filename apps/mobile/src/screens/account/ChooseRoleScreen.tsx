import { useState, type ReactElement } from 'react';
import { useChooseRole } from '../../api/account';
import { signOut } from '../../services/account/signOut';
import { serverUrl } from '../../api/client';
import { Button, Card, Column, ErrorNotice, Icon, Row, Text } from '../../components';
import { useUser } from '../../context/session';
import { useTranslation } from '../../i18n';
import type { ScreenProps } from '../../navigation/routes';
import { makeStyles, useTheme } from '../../theme';
import { AccountPage } from './parts';

const ROLE_ICONS = [
  ['rider', 'horse'],
  ['provider', 'headset-outline'],
] as const;

export function ChooseRoleScreen({ navigation }: ScreenProps<'ChooseRole'>): ReactElement {
  const { t } = useTranslation();
  const { size } = useTheme();
  const styles = useStyles();
  const user = useUser();
  const [role, setRole] = useState<'rider' | 'provider'>();
  const choose = useChooseRole();
  const submit = (): void => role && choose.mutate({ body: { role } });
  const leave = <Button small variant="plain" label={t('account.signOut')} onPress={signOut} />;

  if (user.role === 'admin') {
    const explanation = t('account.role.operator', { address: serverUrl('/console') });
    return (
      <AccountPage header={false} title={t('common.roles.admin')} explanation={explanation}>
        {leave}
      </AccountPage>
    );
  }
  return (
    <AccountPage
      header={false}
      title={t('account.role.title')}
      explanation={t('account.role.explain')}
    >
      <Column role="radiogroup" aria-label={t('account.role.title')}>
        {ROLE_ICONS.map(([option, icon]) => (
          <Card
            key={option}
            role="radio"
            aria-checked={option === role}
            onPress={() => setRole(option)}
            style={[styles.option, option === role && styles.chosen]}
          >
            <Row gap="card">
              <Icon name={icon} size={size.avatarSmall} />
              <Column grow gap="xs">
                <Text variant="button">{t(`common.roles.${option}`)}</Text>
                <Text variant="detail" color="secondary">
                  {t(`account.role.${option}`)}
                </Text>
              </Column>
            </Row>
          </Card>
        ))}
      </Column>
      <ErrorNotice error={choose.error} onRetry={submit} />
      <Button
        label={t('common.continue')}
        disabled={!role}
        busy={choose.isPending}
        onPress={submit}
      />
      {leave}
      <Button
        small
        variant="plainDanger"
        label={t('account.deletion.title')}
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </AccountPage>
  );
}

const useStyles = makeStyles(({ colors, size }) => ({
  option: { borderWidth: size.frame, borderColor: colors.card },
  chosen: { borderColor: colors.accent, backgroundColor: colors.field },
}));
