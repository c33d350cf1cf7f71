import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTranslation } from '../i18n';
import { makeStyles } from '../theme';
import { IconButton } from './Button';
import { Entrance } from './Entrance';
import { Row } from './Layout';
import { Scrim } from './Scrim';
import { Text } from './Text';

interface Props extends PropsWithChildren {
  visible: boolean;
  title: string;
  onClose: () => void;
}

/** A bottom sheet as tall as its content, which scrolls if it must. */
export function Sheet({ visible, title, onClose, children }: Props): ReactElement {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const styles = useStyles();
  return (
    <Scrim visible={visible} label={title} onClose={onClose} style={styles.bottom}>
      <Entrance style={[styles.sheet, { paddingBottom: bottom }]}>
        <Row style={styles.heading}>
          <Text variant="section" style={styles.title}>
            {title}
          </Text>
          <IconButton icon="close" label={t('common.close')} onPress={onClose} />
        </Row>
        <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
          {children}
        </ScrollView>
      </Entrance>
    </Scrim>
  );
}

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
  bottom: { justifyContent: 'flex-end' },
  sheet: {
    width: '100%',
    maxWidth: size.column,
    flexShrink: 1,
    marginTop: space.xl,
    backgroundColor: colors.panel,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  heading: { paddingLeft: space.gutter, paddingRight: space.sm, paddingTop: space.gap },
  title: { flex: 1 },
  content: { padding: space.gutter, paddingTop: space.sm, gap: space.gap },
}));
