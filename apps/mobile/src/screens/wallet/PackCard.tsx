import type { ReactElement } from 'react';
import { Card, Text } from '../../components';
import { formatNumber } from '../../i18n/format';
import { makeStyles } from '../../theme';

interface Props {
  credits: number;
  caption: string;
  label: string;
  disabled?: boolean;
  onPress: () => void;
}

export function PackCard({ credits, caption, label, ...press }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Card aria-label={label} style={styles.pack} {...press}>
      <Text variant="headline" maxFontSizeMultiplier={1.3}>
        {formatNumber(credits)}
      </Text>
      <Text variant="caption" color="accent" center>
        {caption}
      </Text>
    </Card>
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
