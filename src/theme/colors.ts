export type Tone = 'indigo' | 'green' | 'amber' | 'red' | 'sky' | 'pink' | 'neutral';

export const BRAND_COLORS = {
  primary: '#4f46e5',
  dark: '#312e81',
  light: '#a5b4fc',
  onPrimary: '#ffffff',
  onPrimarySecondary: '#e0e7ff',
  onPrimaryOverlay: 'rgba(255, 255, 255, 0.14)',
  cameraScrim: 'rgba(11, 13, 18, 0.6)',
  highlight: '#f59e0b',
};

const lightColors = {
  page: '#f8f8fb',
  card: '#ffffff',
  input: '#f1f1f5',
  border: '#e9e9ef',
  strongBorder: '#cbd0da',
  raised: '#ffffff',
  text: '#0f172a',
  secondary: '#5b677a',
  accent: '#4f46e5',
  onAccent: '#ffffff',
  backdrop: 'rgba(15, 23, 42, 0.45)',
  shadow: 'rgba(15, 23, 42, 0.1)',
  tones: {
    indigo: { text: '#4338ca', background: '#eef0ff' },
    green: { text: '#047857', background: '#e7f8f0' },
    amber: { text: '#a34a08', background: '#fef4dc' },
    red: { text: '#b91c1c', background: '#fdecec' },
    sky: { text: '#0369a1', background: '#e6f3fd' },
    pink: { text: '#a21caf', background: '#fbeefb' },
    neutral: { text: '#5b677a', background: '#f1f1f5' },
  } satisfies Record<Tone, { text: string; background: string }>,
};

export type Colors = typeof lightColors;

const darkColors: Colors = {
  page: '#0b0d12',
  card: '#15171f',
  input: '#1e212c',
  border: '#262a35',
  strongBorder: '#434a5b',
  raised: '#333848',
  text: '#f1f5f9',
  secondary: '#9aa7ba',
  accent: '#8f97fb',
  onAccent: '#0b0d12',
  backdrop: 'rgba(0, 0, 0, 0.65)',
  shadow: 'rgba(0, 0, 0, 0.45)',
  tones: {
    indigo: { text: '#b0b8fd', background: '#21234a' },
    green: { text: '#6ee7b7', background: '#102c26' },
    amber: { text: '#fcd34d', background: '#33280f' },
    red: { text: '#fca5a5', background: '#38181c' },
    sky: { text: '#93c5fd', background: '#13263f' },
    pink: { text: '#f0abfc', background: '#321a3a' },
    neutral: { text: '#9aa7ba', background: '#1e212c' },
  },
};

export const COLORS = { light: lightColors, dark: darkColors };
export type ColorScheme = keyof typeof COLORS;
