import type { ReactElement, ReactNode } from 'react';
import { makeStyles, type ColorName } from '../../theme';
import { Card } from '../layout/Card';
import { Icon, type IconName } from '../display/Icon';
import { Column } from '../layout/Layout';
import { Text } from '../display/Text';
import { Touchable } from '../controls/Touchable';

interface Props {
  title: string;
  subtitle: string;
  icon?: IconName;
  iconColor?: ColorName;
  /** In place of an icon. */
  leading?: ReactNode;
  /** Draws the title as something already dealt with. */
  quiet?: boolean;
  before?: ReactNode;
  after?: ReactNode;
  onPress: () => void;
}

/** A row with a control of its own beside the part that opens it. A screen reader can't reach one nested inside. */
export function ActionRow(props: Props): ReactElement {
  const { title, subtitle, icon, iconColor, leading, quiet, before, after, onPress } = props;
  const styles = useStyles();
  return (
    <Card flush style={styles.row}>
      {before}
      <Touchable onPress={onPress} style={styles.body}>
        {leading ?? (icon && <Icon name={icon} color={iconColor} />)}
        <Column grow gap="xxs">
          <Text variant="row" color={quiet ? 'secondary' : 'ink'}>
            {title}
          </Text>
          {!!subtitle && (
            <Text variant="detail" color="secondary">
              {subtitle}
            </Text>
          )}
        </Column>
      </Touchable>
      {after}
    </Card>
  );
}

const useStyles = makeStyles(({ size, space }) => ({
  row: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.sm },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.gap,
    minHeight: size.header,
    paddingVertical: space.gap,
    paddingHorizontal: space.sm,
  },
}));
