import type { ReactElement } from 'react';
import { Column, GradientFrame, Pill, Row, Text } from '../../../components';
import { CareDuePill } from '../../../components/records/CareDue';
import { HorseFacts } from '../../../components/records/HorseCard';
import { HorsePortrait } from '../../../components/records/HorsePortrait';
import { useTranslation } from '../../../i18n';
import type { HorseEntry } from '../../../lib/journal/types';
import { makeStyles } from '../../../theme';

export function HorseHero({ horse }: { horse: HorseEntry }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row gap="card">
      <GradientFrame flush style={styles.portrait}>
        <HorsePortrait horse={horse} />
      </GradientFrame>
      <Column grow gap="xxs">
        <Text variant="title">{horse.name}</Text>
        <HorseFacts horse={horse}>
          {horse.retired && <Pill tone="neutral" label={t('records.fields.retired')} />}
          <CareDuePill horseId={horse.id} />
        </HorseFacts>
      </Column>
    </Row>
  );
}

const useStyles = makeStyles(({ size, space }) => ({
  portrait: { width: size.thumbnail, height: size.thumbnail + space.gap },
}));
