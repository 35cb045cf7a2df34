export const lightColors = {
  background: '#EFEEE9',
  surface: '#FBFAF7',
  'surface-muted': '#E4E3DD',
  divider: '#D9D8D1',
  'control-border': '#85847D',
  color: '#141412',
  'color-muted': '#5A5A55',
  'color-inverse': '#FBFAF7',
  hero: '#1C1C1A',
  'hero-track': '#454541',
  scrim: 'rgba(0, 0, 0, 0.55)',
  'document-backdrop': '#8E8578',
  success: '#17603A',
  'success-fill': '#DDEFE2',
  info: '#1D4F8C',
  'info-fill': '#DFEAF8',
  warning: '#7D4A08',
  'warning-fill': '#FAEBCB',
  danger: '#A82323',
  'danger-fill': '#FAE1DE',
};

export type ColorName = keyof typeof lightColors;

export const darkColors: Record<ColorName, string> = {
  background: '#0B0B0A',
  surface: '#1A1A18',
  'surface-muted': '#272725',
  divider: '#2E2E2B',
  'control-border': '#73736D',
  color: '#F4F3EE',
  'color-muted': '#A8A7A0',
  'color-inverse': '#141412',
  hero: '#272725',
  'hero-track': '#454541',
  scrim: 'rgba(0, 0, 0, 0.7)',
  'document-backdrop': '#8E8578',
  success: '#8CE0AC',
  'success-fill': '#16301F',
  info: '#9FC6F5',
  'info-fill': '#162840',
  warning: '#F5CF7E',
  'warning-fill': '#3A2C10',
  danger: '#F7A8A1',
  'danger-fill': '#401B18',
};

/** Colour means status and nothing else: each tone pairs a text colour with its fill. */
export const TONES = {
  neutral: { color: 'color-muted', fill: 'surface-muted' },
  success: { color: 'success', fill: 'success-fill' },
  info: { color: 'info', fill: 'info-fill' },
  warning: { color: 'warning', fill: 'warning-fill' },
  danger: { color: 'danger', fill: 'danger-fill' },
} as const satisfies Record<string, { color: ColorName; fill: ColorName }>;

export type Tone = keyof typeof TONES;
