const colors = {
  page: '#030A17',
  card: '#001435',
  panel: '#041641',
  field: '#0B1F57',
  track: '#07256D',
  peopleCard: '#F2F6FC',
  chosenPeopleCard: '#C4E4FF',
  chrome: '#071D47',
  hairline: '#0E2A5C',
  scrim: 'rgba(1, 5, 14, 0.78)',
  /** Behind controls that float over video. */
  overlay: 'rgba(3, 10, 23, 0.82)',
  /** Dims a live picture under large words, and leaves it visible. */
  veil: 'rgba(3, 10, 23, 0.66)',
  video: '#000000',
  /** Lies over whatever a pointer rests on. */
  hover: 'rgba(91, 157, 255, 0.14)',
  clear: 'transparent',

  ink: '#FFFFFF',
  secondary: '#86A7D2',
  accent: '#00BBFF',
  idleTab: '#5B9DFF',
  primary: '#0057FF',
  frame: '#006EFF',
  inkOnLight: '#041641',
  secondaryOnLight: '#3D5680',

  good: '#00FFC3',
  fault: '#FF005E',
  /** `fault` is too dark for small text on the cards, and too light behind white text. */
  faultInk: '#FF6B9F',
  faultFill: '#C7004A',
  waiting: '#F5A623',
  starOnLight: '#A86400',
  /** Lessons, where ride types share a chart. */
  lesson: '#B18CFF',
  highlight: '#FFDD00',
} as const;

const fonts = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export const theme = {
  colors,
  fonts,
  gradients: {
    primary: ['#0022FF', '#0072E5'],
    chrome: [colors.chrome, colors.page],
    frame: [colors.frame, '#006EFF00', colors.frame, '#006EFF00'],
  },
  type: {
    /** Readable from the saddle. */
    giant: { fontFamily: fonts.bold, fontSize: 64, lineHeight: 72 },
    figure: { fontFamily: fonts.bold, fontSize: 46, lineHeight: 54 },
    title: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 34 },
    headline: { fontFamily: fonts.bold, fontSize: 21, lineHeight: 27 },
    section: { fontFamily: fonts.semibold, fontSize: 18, lineHeight: 24 },
    button: { fontFamily: fonts.semibold, fontSize: 17, lineHeight: 22 },
    row: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 20 },
    input: { fontFamily: fonts.regular, fontSize: 16 },
    body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
    label: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 19 },
    detail: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
    caption: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 16 },
  },
  space: { xxs: 2, xs: 4, sm: 8, gap: 12, card: 16, gutter: 20, form: 24, xl: 32 },
  radius: { sm: 8, field: 14, button: 16, card: 18, sheet: 28, round: 999 },
  size: {
    touch: 44,
    field: 48,
    textArea: 104,
    button: 54,
    /** For controls pressed in gloves. */
    glove: 64,
    header: 60,
    iconSmall: 16,
    icon: 22,
    iconLarge: 28,
    dot: 10,
    bar: 8,
    hairline: 1,
    frame: 1.5,
    avatarSmall: 36,
    avatar: 48,
    avatarLarge: 68,
    thumbnail: 96,
    emblem: 124,
    /** A mark on a video's timeline. */
    mark: 14,
    /** The tools beside a picture, in landscape and on a laptop. */
    sidePanel: 340,
    chart: 132,
    /** Below this width the header drops what it can. */
    narrow: 360,
    dialog: 420,
    floatingSheet: 520,
    /** The widest that a page's column grows, on tablets and laptops. */
    column: 640,
    /** A screen this wide has room for two columns. */
    twoColumns: 880,
    /** The widest that a page of two columns grows. */
    widePage: 1080,
    /** A window this wide and this tall has the rail. */
    tablet: 720,
    tabletHeight: 500,
    /** A window this wide has the rail at any height: no phone is as long. */
    widerThanPhones: 1000,
    /** From this width the rail has room for labels beside its icons. */
    laptop: 1200,
    rail: 84,
    roomyRail: 224,
    /** A list beside its detail takes this share of the room, up to `listPane`. */
    listShare: 0.47,
    listPane: 400,
  },
  opacity: { hovered: 0.92, pressed: 0.7, disabled: 0.45 },
  motion: { staggerMs: 70, rise: 14 },
} as const;

export type Theme = typeof theme;
export type ColorName = keyof Theme['colors'];
export type TextVariant = keyof Theme['type'];

/** A six-digit colour at 16%, the ground of a status pill. */
export function tint(color: string): string {
  return `${color}29`;
}
