import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Column, Screen } from '../../../components';
import { useScreenAwake } from '../../../device/background/keepAwake';
import { makeStyles } from '../../../theme';

interface Props extends PropsWithChildren {
  title: string;
  picture: ReactNode;
  footer?: ReactNode;
}

/** A camera's picture, with rows of checks under it or beside it. */
export function CheckPage({ title, picture, footer, children }: Props): ReactElement {
  useScreenAwake();
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  // On a wide screen a picture of the page's width would push the checks out of sight.
  const sideways = width > height;
  return (
    <Screen title={title} footer={footer} width="wide">
      <Column style={sideways && styles.beside}>
        <Column grow={sideways}>{picture}</Column>
        <Column grow={sideways}>{children}</Column>
      </Column>
    </Screen>
  );
}

const useStyles = makeStyles(() => ({ beside: { flexDirection: 'row' } }));
