import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore, type ReactElement } from 'react';
import { Button, Row, Text } from '../components';
import { appFiles } from '../device/offline/appFiles';
import { useTranslation } from '../i18n';
import { makeStyles } from '../theme';

/** Offers a newer release under the tabs, and only while no form, studio or lesson is open. */
export function UpdateBar(): ReactElement | null {
  const { t } = useTranslation();
  const { outdated } = useSyncExternalStore(appFiles.release.subscribe, appFiles.release.get);
  const nothingElseOpen = useIsFocused();
  const styles = useStyles();
  if (!outdated || !nothingElseOpen) return null;
  return (
    <Row role="status" style={styles.bar}>
      <Text style={styles.words}>{t('webApp.update.ready')}</Text>
      <Button
        small
        variant="secondary"
        label={t('webApp.update.action')}
        onPress={appFiles.restart}
      />
    </Row>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  bar: {
    justifyContent: 'center',
    paddingHorizontal: space.gutter,
    paddingVertical: space.sm,
    backgroundColor: colors.panel,
  },
  words: { flexShrink: 1 },
}));
