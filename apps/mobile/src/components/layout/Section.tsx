import type { PropsWithChildren, ReactElement } from 'react';
import { makeStyles } from '../../theme';
import { Column, Row } from './Layout';
import { Text } from '../display/Text';
import { Touchable } from '../controls/Touchable';

interface Props extends PropsWithChildren {
  title: string;
  action?: { label: string; onPress: () => void };
  /** A hairline over the heading. */
  ruled?: boolean;
}

export function Section({ title, action, ruled, children }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Column style={[styles.section, ruled && styles.ruled]}>
      <Row>
        <Text variant="section" style={styles.title}>
          {title}
        </Text>
        {action && (
          <Touchable onPress={action.onPress} style={styles.action}>
            <Text variant="label" color="accent">
              {action.label}
            </Text>
          </Touchable>
        )}
      </Row>
      {children}
    </Column>
  );
}

const useStyles = makeStyles(({ colors, size, space }) => ({
  section: { marginTop: space.sm },
  ruled: { borderTopWidth: size.hairline, borderTopColor: colors.hairline, paddingTop: space.card },
  title: { flex: 1 },
  // The target stays thumb-sized without making the heading's line taller.
  action: { alignItems: 'flex-end', marginVertical: -space.gap },
}));
