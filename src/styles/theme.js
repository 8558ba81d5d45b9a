export const COLORS = {
  sunken: '#0b0915',
  page: '#120f20',
  card: '#1c1730',
  raised: '#2a2344',
  top: '#383058',

  text: '#f0ecff',
  body: '#d3cdea',
  muted: '#a79fc6',

  accent: '#9ff0dc',
  accentEnd: '#6cc9f5',
  onAccent: '#06302c',
  accentWash: '#263340',
  accentRing: '#55807e',

  danger: '#ffb1b8',
  dangerWash: '#3d2a3f',

  dusk: '#2c2158',
  lagoon: '#234c5e',
  scrim: '#05040b',
  clear: 'transparent',
};

export const STAR_COLORS = ['#ffd9a0', '#ffb3c7', '#b9c4ff', '#c9f0a8', '#e2b8ff', '#a5dcff'];

// Each weight is a family of its own, which is the one way to name it that both phones accept.
export const FONTS = { medium: 'Manrope-Medium', semiBold: 'Manrope-SemiBold', extraBold: 'Manrope-ExtraBold' };

export const TYPE = {
  brand: { fontFamily: FONTS.extraBold, fontSize: 36, lineHeight: 44 },
  screen: { fontFamily: FONTS.extraBold, fontSize: 27, lineHeight: 35, letterSpacing: -0.5 },
  heading: { fontFamily: FONTS.extraBold, fontSize: 22, lineHeight: 29, letterSpacing: -0.3 },
  question: { fontFamily: FONTS.extraBold, fontSize: 19, lineHeight: 26, letterSpacing: -0.2 },
  item: { fontFamily: FONTS.extraBold, fontSize: 16, lineHeight: 22 },
  strong: { fontFamily: FONTS.extraBold, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: FONTS.medium, fontSize: 15, lineHeight: 22 },
  detail: { fontFamily: FONTS.semiBold, fontSize: 13, lineHeight: 18 },
  action: { fontFamily: FONTS.extraBold, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: FONTS.extraBold, fontSize: 12, lineHeight: 16, letterSpacing: 0.9, textTransform: 'uppercase' },
  emoji: { fontSize: 20, lineHeight: 26 },
};

export const RADII = { cover: 12, field: 18, card: 22, sheet: 28, round: 999 };

export const SPACE = { gutter: 20, section: 24, cards: 10, inset: 16, touch: 44, control: 50 };

export const TIMING = { press: 120, fade: 150, layout: 250, placeholderDelay: 300 };

export const GLOW = { boxShadow: '0 6px 26px rgba(159, 240, 220, 0.2)' };

// Keeps lines short enough to read on a tablet.
export const COLUMN = { width: '100%', maxWidth: 640, alignSelf: 'center', paddingHorizontal: SPACE.gutter };
