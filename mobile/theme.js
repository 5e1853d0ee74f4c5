export const colors = {
  primary: '#512da8',
  title: '#2f276a',
  mauve: '#d1c4e9',
  mauveSoft: '#e7e2f4',
  surface: '#ffffff',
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
  headerFade: ['rgba(81, 45, 168, 0.5)', 'rgba(81, 45, 168, 0)'],
  // Android draws no blur by default, so the header also needs a veil under its text.
  headerVeil: ['rgba(255, 255, 255, 0.9)', 'rgba(255, 255, 255, 0.55)'],
  tabBarTint: 'rgba(214, 203, 236, 0.88)',
};

// Each pair keeps a contrast of 4.5 or more.
export const tones = {
  good: { background: '#e4f2e5', text: '#1f6423' },
  caution: { background: '#fff0db', text: '#874a00' },
  danger: { background: '#fde7e7', text: '#b71c1c' },
  neutral: { background: '#ececf0', text: '#55545a' },
  info: { background: colors.mauveSoft, text: colors.title },
  strong: { background: colors.title, text: colors.onColor },
};

export const space = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32 };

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

export const type = {
  header: { fontFamily: HEADER_FONT, fontSize: 22, letterSpacing: 0.5, color: colors.title },
  initials: { fontSize: 30, lineHeight: 38, fontWeight: '700', color: colors.title },
  heading: { fontSize: 20, lineHeight: 26, fontWeight: '600', color: colors.text },
  body: { fontSize: 16, lineHeight: 22, color: colors.text },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '600', color: colors.text },
  muted: { fontSize: 14, lineHeight: 20, color: colors.muted },
  caption: { fontSize: 12, lineHeight: 16, color: colors.muted },
  tag: { fontSize: 13, lineHeight: 18, fontWeight: '600', color: colors.text },
  tab: { fontSize: 11, lineHeight: 14, color: colors.text },
  section: {
    fontSize: 13,
    lineHeight: 18,
    fontWeight: '600',
    letterSpacing: 0.4,
    textTransform: 'uppercase',
    color: colors.muted,
  },
};

export const shadows = {
  control: { boxShadow: '0 2px 6px rgba(0, 0, 0, 0.22)' },
  floating: { boxShadow: '0 4px 12px rgba(0, 0, 0, 0.18)' },
};

export const opacity = { pressed: 0.6, disabled: 0.4 };
