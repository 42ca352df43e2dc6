export const colors = {
  background: '#0B0E11',
  surface: '#111518',
  surfaceRaised: '#171B1F',
  surfaceOverlay: '#1E2227',
  /** Behind documents and designed mail, which keep their own colours. */
  surfaceDocument: '#FFFFFF',
  scrim: 'rgba(0, 0, 0, 0.6)',
  divider: 'rgba(255, 255, 255, 0.06)',
  border: 'rgba(255, 255, 255, 0.09)',
  borderStrong: 'rgba(255, 255, 255, 0.15)',

  text: '#EEF1F4',
  textBody: '#CDD4DB',
  textSecondary: '#A8B4C0',
  textTertiary: '#8593A4',
  /** 3.6:1 on `background`, so only for disabled controls. */
  textDisabled: '#5E6B7C',
  textAccent: '#B8CDD8',

  primary: '#6ECFA3',
  primaryFill: 'rgba(110, 207, 163, 0.1)',
  primaryBorder: 'rgba(110, 207, 163, 0.35)',
  /** Indigo marks AI output and nothing else. */
  ai: '#A5AAFF',
  aiFill: 'rgba(165, 170, 255, 0.12)',
  aiSurface: '#191A2E',
  aiBorder: '#30326A',
  aiBorderHighlight: '#7478B4',
  warning: '#EDDD52',
  warningFill: 'rgba(237, 221, 82, 0.09)',
  error: '#E8657A',
  errorFill: 'rgba(232, 101, 122, 0.1)',
} as const;

export type ColorName = keyof typeof colors;

export const tones = {
  neutral: { foreground: 'textSecondary', background: 'divider' },
  primary: { foreground: 'primary', background: 'primaryFill' },
  ai: { foreground: 'ai', background: 'aiFill' },
  warning: { foreground: 'warning', background: 'warningFill' },
  error: { foreground: 'error', background: 'errorFill' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof tones;

export const avatarTints = ['#8AA4B8', '#B8A89E', '#82A888', '#A5AAFF', '#B8C0C8'] as const;
