import type { AreaKey } from '../domain/areas/areaKeys';

export type ColorScheme = 'light' | 'dark';

const lightAreaColors: Record<AreaKey, string> = {
  calendar: '#2563eb',
  tasks: '#2563eb',
  notes: '#b7791f',
  health: '#e11d48',
  weather: '#0284c7',
  people: '#9333ea',
  money: '#059669',
  travel: '#0d9488',
  garage: '#64748b',
  routines: '#ea580c',
  timers: '#ea580c',
  deliveries: '#c2570c',
  countdowns: '#c026d3',
  projects: '#4f46e5',
  content: '#0891b2',
  journal: '#db2777',
  library: '#4d7c0f',
  email: '#0284c7',
};

const darkAreaColors: Record<AreaKey, string> = {
  calendar: '#60a5fa',
  tasks: '#60a5fa',
  notes: '#fbbf24',
  health: '#fb7185',
  weather: '#38bdf8',
  people: '#c084fc',
  money: '#34d399',
  travel: '#2dd4bf',
  garage: '#94a3b8',
  routines: '#fb923c',
  timers: '#fb923c',
  deliveries: '#fb923c',
  countdowns: '#e879f9',
  projects: '#818cf8',
  content: '#22d3ee',
  journal: '#f472b6',
  library: '#a3e635',
  email: '#38bdf8',
};

const light = {
  background: '#ffffff',
  card: '#ffffff',
  muted: '#f5f5f6',
  outline: '#e4e6ea',
  separator: '#f0f1f3',
  /** The outline of an unchecked control, at 3:1 against the card. */
  control: '#8e8e93',
  text: '#000000',
  secondaryText: '#666666',
  primary: '#000000',
  onPrimary: '#ffffff',
  danger: '#d11f1f',
  dangerFill: '#fdeeee',
  info: '#1d4ed8',
  infoFill: '#e8f0fe',
  warning: '#8a5200',
  warningFill: '#fef3dc',
  success: '#047857',
  successFill: '#e3f5ee',
  /** Text and icons on a saturated fill, in both themes. */
  onAccent: '#ffffff',
  destructiveFill: '#d11f1f',
  backdrop: 'rgba(0, 0, 0, 0.4)',
  shadow: '0 1px 2px rgba(0, 0, 0, 0.05)',
  areas: lightAreaColors,
};

export type Palette = typeof light;

const dark: Palette = {
  background: '#000000',
  card: '#141416',
  muted: '#222225',
  outline: '#2e2e32',
  separator: '#232326',
  control: '#7c7c82',
  text: '#ffffff',
  secondaryText: '#a1a1a6',
  primary: '#ffffff',
  onPrimary: '#000000',
  danger: '#ff7b72',
  dangerFill: '#3a1617',
  info: '#93c5fd',
  infoFill: '#14243f',
  warning: '#fcd34d',
  warningFill: '#362a0c',
  success: '#6ee7b7',
  successFill: '#0d2e23',
  onAccent: '#ffffff',
  destructiveFill: '#d11f1f',
  backdrop: 'rgba(0, 0, 0, 0.6)',
  shadow: '0 0 0 rgba(0, 0, 0, 0)',
  areas: darkAreaColors,
};

export const palettes: Record<ColorScheme, Palette> = { light, dark };

/** `color` is `#rrggbb`. The default is the 12% tint behind an area's icon. */
export function tintColor(color: string, opacity = 0.12): string {
  return (
    color +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}
