import type { ComponentProps, PropsWithChildren, ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useWindowDimensions } from 'react-native';
import { useServerInfo } from '../../api/account';
import { Column, Entrance, HorseMark, Screen, Text, TextField } from '../../components';
import { useTranslation } from '../../i18n';
import { makeStyles, useTheme } from '../../theme';

/** What keyboards and password managers need to know about each kind of field. */
export const INPUTS = {
  name: { autoComplete: 'name', autoCapitalize: 'words' },
  password: {
    autoComplete: 'current-password',
    secureTextEntry: true,
    autoCapitalize: 'none',
    autoCorrect: false,
  },
  newPassword: {
    autoComplete: 'new-password',
    secureTextEntry: true,
    autoCapitalize: 'none',
    autoCorrect: false,
  },
} as const;

export function EmailField<In extends FieldValues, Out>(
  props: Omit<ComponentProps<typeof TextField<In, Out>>, 'label'> & { label?: string },
): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('account.email')}
      autoComplete="email"
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

const LONG_FORM_HEIGHT = 740;

interface Props extends PropsWithChildren {
  title: string;
  explanation?: string;
  header?: boolean;
  /** A long form needs the mark's room on a short screen, to keep its button in sight. */
  long?: boolean;
}

/** The mark and a heading, centred over stacked fields. */
export function AccountPage({ title, explanation, header, long, children }: Props): ReactElement {
  const cramped = useWindowDimensions().height < LONG_FORM_HEIGHT && long;
  const { size } = useTheme();
  const styles = useStyles();
  return (
    <Screen header={header}>
      <Entrance style={styles.column}>
        <Column align="center" gap="sm" style={styles.heading}>
          {!cramped && <HorseMark size={size.glove} />}
          <Text variant="title" center>
            {title}
          </Text>
          {!!explanation && (
            <Text color="secondary" center>
              {explanation}
            </Text>
          )}
        </Column>
        {children}
      </Entrance>
    </Screen>
  );
}

/** How to reach the people who run the service, if they have said. */
export function Contact(): ReactElement | null {
  const { t } = useTranslation();
  const contact = useServerInfo().data?.contact;
  if (!contact) return null;
  return (
    <Text selectable variant="label" color="secondary" center>
      {t('account.contact', { contact })}
    </Text>
  );
}

const useStyles = makeStyles(({ size, space }) => ({
  column: {
    width: '100%',
    maxWidth: size.dialog,
    alignSelf: 'center',
    gap: space.card,
    paddingHorizontal: space.xs,
  },
  heading: { paddingTop: space.card, paddingBottom: space.sm },
}));
