import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { Card, Column, Icon, Row, Text, type IconName } from '../../../components';
import { useTheme, type ColorName } from '../../../theme';

const MARKS = {
  good: { name: 'checkmark-circle', color: 'good' },
  warning: { name: 'alert-circle', color: 'waiting' },
  bad: { name: 'close-circle', color: 'faultInk' },
  untried: { name: 'ellipse-outline', color: 'secondary' },
} satisfies Record<string, { name: IconName; color: ColorName }>;

export type Verdict = keyof typeof MARKS | 'working';

interface Props extends PropsWithChildren {
  verdict: Verdict;
  /** In place of the verdict's mark, for something that the app can't judge. */
  icon?: IconName;
  title: string;
  advice: string;
  trailing?: ReactNode;
}

export function CheckRow({
  verdict,
  icon,
  title,
  advice,
  trailing,
  children,
}: Props): ReactElement {
  const { colors, size } = useTheme();
  return (
    <Card>
      <Row>
        {verdict === 'working' ? (
          <ActivityIndicator color={colors.accent} style={{ width: size.icon }} aria-hidden />
        ) : (
          <Icon {...MARKS[verdict]} {...(icon && { name: icon })} />
        )}
        <Column gap="xxs" grow aria-live="polite">
          <Text variant="row">{title}</Text>
          <Text variant="detail" color="secondary">
            {advice}
          </Text>
        </Column>
        {trailing}
      </Row>
      {children}
    </Card>
  );
}
