import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { Button, Column, Icon, Screen, Text } from '../../../components';
import { useTranslation } from '../../../i18n';
import { useTheme } from '../../../theme';
import { Controls } from './Controls';
import { Headline } from './Headline';
import { Reminders } from './Reminders';
import type { RoomProps } from './types';
import { riderStanding } from './wording';

/** The earpiece. It lets its screen lock, and carries on in a pocket. */
export function PocketRoom(props: RoomProps): ReactElement {
  const { lesson, call, view } = props;
  const { t } = useTranslation();
  const { size } = useTheme();
  const { width, height } = useWindowDimensions();
  const standing = riderStanding(view, lesson);
  return (
    <Screen header={false} footer={<Controls {...props} />}>
      <Text variant="section" center>
        {t('call.pocket.title')}
      </Text>
      <Column grow align="center" justify="center" gap="form">
        {height > width && (
          <Icon name="headset-outline" color={standing.color} size={size.thumbnail} />
        )}
        <Headline {...standing} />
        <Reminders {...props} />
        <Text color="secondary" center>
          {t(view.camera ? 'call.pocket.lock' : 'call.pocket.noStand')}
        </Text>
      </Column>
      <Button variant="plain" label={t('call.pocket.handBack')} onPress={() => call.end('left')} />
    </Screen>
  );
}
