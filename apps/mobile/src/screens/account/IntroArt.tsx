import type { ReactElement } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../theme';
import { HORSE_PATH } from '@railside/domain/core';

export type IntroTopic = 'live' | 'critique' | 'journal';

const POSTS = [-180, -100, -20, 60, 140, 220, 300, 380, 460];

/** A horse looking over the arena's rail, with what each panel adds to the scene. */
export function IntroArt({ topic }: { topic: IntroTopic }): ReactElement {
  const { colors } = useTheme();
  const line = {
    fill: 'none',
    strokeWidth: 4,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  } as const;
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="0 0 320 220"
      preserveAspectRatio="xMidYMax meet"
      aria-hidden
    >
      <Circle cx={190} cy={130} r={190} fill={colors.panel} />
      <Circle cx={190} cy={130} r={140} fill={colors.field} />
      <Circle cx={190} cy={130} r={92} fill={colors.track} />
      <Path
        d={HORSE_PATH}
        fill={colors.accent}
        fillRule="evenodd"
        transform="translate(96 42) scale(3)"
      />
      <G fill={colors.secondary}>
        {POSTS.map((x) => (
          <Rect key={x} x={x} y={178} width={10} height={50} rx={3} />
        ))}
      </G>
      <Rect x={-200} y={186} width={720} height={9} fill={colors.peopleCard} />
      <Rect x={-200} y={208} width={720} height={14} fill={colors.primary} />
      {topic === 'live' && (
        <G {...line} stroke={colors.good}>
          <Path d="M34 74v12M48 62v36M62 48v64M76 66v28M90 56v48M104 72v16" strokeWidth={6} />
        </G>
      )}
      {topic === 'critique' && (
        <G {...line}>
          <Circle cx={186} cy={70} r={30} stroke={colors.good} />
          <Path d="M44 72L108 126M88 124L108 126L103 106" stroke={colors.fault} />
          <Path d="M240 70Q282 100 288 160" stroke={colors.highlight} />
        </G>
      )}
      {topic === 'journal' && (
        <G {...line} stroke={colors.good}>
          <Path d="M24 132L52 104L76 116L116 62" />
          <Circle cx={116} cy={62} r={5} fill={colors.good} />
        </G>
      )}
    </Svg>
  );
}
