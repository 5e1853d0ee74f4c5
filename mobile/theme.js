// `onColor` is the ink on a fill of primary, title, green or destructive.
const day = {
  isNight: false,
  colors: {
    primary: '#512da8',
    title: '#2f276a',
    mauve: '#d1c4e9',
    mauveSoft: '#e7e2f4',
    surface: '#ffffff',
    floating: '#ffffff',
    floatingEdge: '#ffffff',
    card: '#f7f6fa',
    field: '#f0f0f4',
    hairline: '#e2e2e6',
    text: '#222222',
    muted: '#666666',
    onColor: '#ffffff',
    green: '#2e7d32',
    amber: '#fb8c00',
    grey: '#767577',
    red: '#e53935',
    destructive: '#c62828',
    locate: '#0a6ee0',
    activeTab: '#0a47a8',
    scrim: 'rgba(24, 16, 48, 0.45)',
    gallery: '#000000',
    onGallery: '#ffffff',
    headerFade: ['rgba(81, 45, 168, 0.5)', 'rgba(81, 45, 168, 0)'],
    // Android draws no blur by default, so the header also needs a veil under its text.
    headerVeil: ['rgba(255, 255, 255, 0.9)', 'rgba(255, 255, 255, 0.55)'],
    tabBarTint: 'rgba(214, 203, 236, 0.88)',
  },
  tones: {
    good: { background: '#e4f2e5', text: '#1f6423' },
    caution: { background: '#fff0db', text: '#874a00' },
    danger: { background: '#fde7e7', text: '#b71c1c' },
    neutral: { background: '#ececf0', text: '#55545a' },
    info: { background: '#e7e2f4', text: '#2f276a' },
    strong: { background: '#2f276a', text: '#ffffff' },
    alarm: { background: '#c62828', text: '#ffffff' },
  },
};

// Shadows are lost in the dark, so what floats is lighter than the page, and has an edge.
const night = {
  isNight: true,
  colors: {
    primary: '#b49cf0',
    title: '#ddd3f7',
    mauve: '#574886',
    mauveSoft: '#2f2749',
    surface: '#15121d',
    floating: '#252031',
    floatingEdge: '#5f5778',
    card: '#211d2c',
    field: '#2c273a',
    hairline: '#3a344a',
    text: '#e6e3ed',
    muted: '#aaa5b8',
    onColor: '#15121d',
    green: '#74c279',
    amber: '#ffb04d',
    grey: '#928d9f',
    red: '#ff5f5a',
    destructive: '#f7928c',
    locate: '#74b4ff',
    activeTab: '#a5cdff',
    scrim: 'rgba(0, 0, 0, 0.6)',
    gallery: '#000000',
    onGallery: '#ffffff',
    headerFade: ['rgba(81, 45, 168, 0.55)', 'rgba(81, 45, 168, 0)'],
    headerVeil: ['rgba(21, 18, 29, 0.9)', 'rgba(21, 18, 29, 0.7)'],
    tabBarTint: 'rgba(56, 45, 92, 0.92)',
  },
  tones: {
    good: { background: '#1c3620', text: '#9bdb9f' },
    caution: { background: '#40290b', text: '#ffc87d' },
    danger: { background: '#481d1e', text: '#ffb0ab' },
    neutral: { background: '#332e41', text: '#c9c5d4' },
    info: { background: '#2f2749', text: '#ddd3f7' },
    strong: { background: '#4b3d80', text: '#f4f1fb' },
    alarm: { background: '#962323', text: '#ffffff' },
  },
};

/** Components get the one in force from `useTheme`. */
export const themes = { day, night };

/** A pin looks the same by day and by night, so a driver learns it once. */
export const markerColors = day.colors;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24 };

export const radius = { card: 16, sheet: 20, pill: 999 };

export const sizes = {
  touch: 44,
  button: 49,
  field: 48,
  header: 60,
  logo: 40,
  avatar: 88,
  tabBar: 58,
  tabBarGap: 20,
  tabBarWidth: 320,
  content: 560,
  dialog: 380,
  picture: 260,
  icon: 22,
  iconSmall: 16,
  iconLarge: 48,
  crosshair: 66,
  carousel: 190,
  preview: 88,
};

export const HEADER_FONT = 'AdventPro_600SemiBold';

/** `ink` names the colour that a text has unless it is given another. */
export const type = {
  header: { fontFamily: HEADER_FONT, fontSize: 22, letterSpacing: 0.5, ink: 'title' },
  initials: { fontSize: 30, lineHeight: 38, fontWeight: '700', ink: 'title' },
  heading: { fontSize: 20, lineHeight: 26, fontWeight: '600', ink: 'text' },
  body: { fontSize: 16, lineHeight: 22, ink: 'text' },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '600', ink: 'text' },
  muted: { fontSize: 14, lineHeight: 20, ink: 'muted' },
  caption: { fontSize: 12, lineHeight: 16, ink: 'muted' },
  tag: { fontSize: 13, lineHeight: 18, fontWeight: '600', ink: 'text' },
  tab: { fontSize: 11, lineHeight: 14, ink: 'text' },
  section: {
    fontSize: 13,
    lineHeight: 18,
    fontWeight: '600',
    letterSpacing: 0.4,
    textTransform: 'uppercase',
    ink: 'muted',
  },
};

export const shadows = {
  control: { boxShadow: '0 2px 6px rgba(0, 0, 0, 0.22)' },
  floating: { boxShadow: '0 4px 12px rgba(0, 0, 0, 0.18)' },
};

export const opacity = { pressed: 0.6, disabled: 0.4 };
