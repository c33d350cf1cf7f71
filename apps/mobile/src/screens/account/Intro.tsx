import { useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Column, GradientFrame, StepBars, Text } from '../../components';
import { useTranslation } from '../../i18n';
import { makeStyles } from '../../theme';
import { IntroArt, type IntroTopic } from './IntroArt';

const TOPICS: IntroTopic[] = ['live', 'critique', 'journal'];

/** Three panels to swipe through. */
export function Intro(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const [step, setStep] = useState(1);
  return (
    <View style={styles.intro} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <ScrollView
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
              <GradientFrame flush style={styles.art}>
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
  intro: { flexGrow: 1, gap: space.card, marginBottom: space.sm },
  panel: { gap: space.gutter, justifyContent: 'center' },
  art: { flexGrow: 1, minHeight: size.emblem, maxHeight: size.narrow },
  canvas: { position: 'absolute', inset: 0 },
}));
