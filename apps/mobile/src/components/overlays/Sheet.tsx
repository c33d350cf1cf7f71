import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTranslation } from '../../i18n';
import { makeStyles } from '../../theme';
import { IconButton } from '../controls/Button';
import { Entrance } from '../layout/Entrance';
import { Row } from '../layout/Layout';
import { usePane } from '../layout/panes';
import { Scrim, type ScrimProps } from './Scrim';
import { Text } from '../display/Text';

/** A bottom sheet as tall as its content, which scrolls if it must. A wide window centres it. */
export function Sheet({ children, ...props }: PropsWithChildren<ScrimProps>): ReactElement {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const { wide } = usePane();
  const styles = useStyles();
  return (
    <Scrim place={wide ? 'centre' : 'bottom'} {...props}>
      {(dismiss) => (
        <Entrance style={[styles.sheet, wide ? styles.floating : { paddingBottom: bottom }]}>
          <Row style={styles.heading}>
            <Text variant="section" style={styles.title}>
              {props.title}
            </Text>
            <IconButton icon="close" label={t('common.close')} onPress={dismiss} />
          </Row>
          <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
            {children}
          </ScrollView>
        </Entrance>
      )}
    </Scrim>
  );
}

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
  sheet: {
    width: '100%',
    maxWidth: size.column,
    flexShrink: 1,
    marginTop: space.xl,
    backgroundColor: colors.panel,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  floating: { maxWidth: size.floatingSheet, marginBottom: space.xl, borderRadius: radius.sheet },
  heading: { paddingLeft: space.gutter, paddingRight: space.sm, paddingTop: space.gap },
  title: { flex: 1 },
  content: { padding: space.gutter, paddingTop: space.sm, gap: space.gap },
}));
