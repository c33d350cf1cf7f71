import { MAX_STARS } from '@railside/domain/reviews';
import type { ReactElement } from 'react';
import { Icon, Row, Touchable } from '../../components';
import { useTranslation } from '../../i18n';
import { makeStyles, useTheme } from '../../theme';

const COUNTS = Array.from({ length: MAX_STARS }, (_, index) => index + 1);

function Star({ lit, size }: { lit: boolean; size: number }): ReactElement {
  return (
    <Icon name={lit ? 'star' : 'star-outline'} color={lit ? 'waiting' : 'secondary'} size={size} />
  );
}

export function Stars({ value }: { value: number }): ReactElement {
  const { t } = useTranslation();
  const { size } = useTheme();
  return (
    <Row gap="xxs" accessible role="img" aria-label={t('reviews.stars', { count: value })}>
      {COUNTS.map((count) => (
        <Star key={count} lit={count <= value} size={size.iconSmall} />
      ))}
    </Row>
  );
}

interface PickerProps {
  value: number | undefined;
  onChange: (stars: number) => void;
}

export function StarPicker({ value = 0, onChange }: PickerProps): ReactElement {
  const { t } = useTranslation();
  const { size } = useTheme();
  const styles = useStyles();
  return (
    <Row gap="xxs" role="radiogroup" aria-label={t('reviews.rating')}>
      {COUNTS.map((count) => (
        <Touchable
          key={count}
          role="radio"
          aria-label={t('reviews.stars', { count })}
          aria-checked={count === value}
          onPress={() => onChange(count)}
          style={styles.star}
        >
          <Star lit={count <= value} size={size.avatarSmall} />
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = makeStyles(({ size }) => ({
  star: { flex: 1, height: size.button, alignItems: 'center', justifyContent: 'center' },
}));
