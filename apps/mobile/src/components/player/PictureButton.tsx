import type { ReactElement } from 'react';
import { makeStyles, useTheme } from '../../theme';
import { Touchable, type TouchableProps } from '../controls/Touchable';
import { Icon, type IconName } from '../display/Icon';
import { Text } from '../display/Text';

interface Props extends TouchableProps {
  icon: IconName;
  text: string;
  /** Which of the picture's right-hand corners it is in. */
  corner: 'top' | 'bottom';
  lit?: boolean;
}

export function PictureButton({ icon, text, corner, lit, ...press }: Props): ReactElement {
  const { size, space } = useTheme();
  const styles = useStyles();
  const ink = lit ? 'inkOnLight' : 'ink';
  return (
    <Touchable {...press} style={[styles.pill, { [corner]: space.sm }, lit && styles.lit]}>
      <Icon name={icon} color={ink} size={size.iconSmall} />
      <Text variant="label" color={ink} maxFontSizeMultiplier={1.2}>
        {text}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  pill: {
    position: 'absolute',
    right: space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.gap,
    borderRadius: radius.round,
    backgroundColor: colors.overlay,
  },
  lit: { backgroundColor: colors.ink },
}));
