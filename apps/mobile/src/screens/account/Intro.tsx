import { useState, type ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Column, GradientFrame, StepBars, Text } from '../../components';
import { useTranslation } from '../../i18n';
import { makeStyles } from '../../theme';
import { IntroArt, type IntroTopic } from './IntroArt';

const TOPICS: IntroTopic[] = ['live', 'critique', 'journal'];

/** The height of Welcome's words and buttons. The picture takes what is left. */
const ROOM_FOR_THE_REST = 530;

/** Three panels to swipe through. */
export function Intro(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const { height } = useWindowDimensions();
  const [step, setStep] = useState(1);
  return (
    <View style={styles.intro} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <ScrollView
        style={styles.panels}
        horizontal
        pagingEnabled
        role="region"
        tabIndex={0}
        aria-label={t('account.welcome.intro')}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={64}
        onScroll={({ nativeEvent }) => setStep(Math.round(nativeEvent.contentOffset.x / width) + 1)}
      >
        {width > 0 &&
          TOPICS.map((topic) => (
            <View key={topic} style={[styles.panel, { width }]}>
              <GradientFrame flush style={[styles.art, { height: height - ROOM_FOR_THE_REST }]}>
                <View style={styles.canvas}>
                  <IntroArt topic={topic} />
                </View>
              </GradientFrame>
              <Column gap="sm">
                <Text variant="title">{t(`account.welcome.${topic}.title`)}</Text>
                <Text color="secondary">{t(`account.welcome.${topic}.text`)}</Text>
              </Column>
            </View>
          ))}
      </ScrollView>
      <StepBars step={step} of={TOPICS.length} />
    </View>
  );
}

const useStyles = makeStyles(({ size, space }) => ({
  intro: { flexGrow: 1, justifyContent: 'center', gap: space.card, marginBottom: space.sm },
  panels: { flexGrow: 0 },
  panel: { gap: space.gutter },
  art: { minHeight: size.emblem, maxHeight: size.narrow },
  canvas: { position: 'absolute', inset: 0 },
}));
