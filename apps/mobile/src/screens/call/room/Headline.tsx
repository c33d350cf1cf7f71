import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { Column, Text } from '../../../components';
import { useTheme } from '../../../theme';
import type { Standing } from './wording';

/** The width of Inter Bold's average letter, as a share of its size, with a little to spare. */
const LETTER_WIDTH = 0.64;

/** Words as large as the screen allows, to be read from the far side of an arena. */
export function Headline({ color, headline, detail }: Omit<Standing, 'quiet'>): ReactElement {
  const { width, height } = useWindowDimensions();
  const { space } = useTheme();
  const fontSize = Math.min((width - 2 * space.xl) / (headline.length * LETTER_WIDTH), height / 4);
  return (
    <Column gap="xs" align="center" role="alert">
      <Text
        variant="giant"
        color={color}
        center
        allowFontScaling={false}
        style={{ fontSize, lineHeight: fontSize * 1.2 }}
      >
        {headline}
      </Text>
      <Text
        variant={width > height ? 'title' : 'headline'}
        role="none"
        center
        maxFontSizeMultiplier={1.3}
      >
        {detail}
      </Text>
    </Column>
  );
}
