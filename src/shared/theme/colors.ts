/** A badge's background and text colors. */
interface Tone {
  fill: string;
  ink: string;
}

/** Colors by role. Each text pair has a contrast of at least 4.5:1. */
export interface Palette {
  background: string;
  surface: string;
  text: string;
  muted: string;
  primary: string;
  onPrimary: string;
  primaryContainer: string;
  divider: string;
  outline: string;
  error: string;
  stars: string;
  scrim: string;
  tones: Record<'Aging' | 'Opened' | 'Finished' | 'warning' | 'tag', Tone>;
  /** One for each of a chart's first years. */
  series: readonly string[];
}

export const PALETTES: Record<'light' | 'dark', Palette> = {
  light: {
    background: '#F7F1E8',
    surface: '#FFFCF7',
    text: '#2A1E16',
    muted: '#6B5B4D',
    primary: '#7A3E1D',
    onPrimary: '#FFFFFF',
    primaryContainer: '#F1DFCB',
    divider: '#E2D6C6',
    outline: '#8F7E6D',
    error: '#B3261E',
    stars: '#9A6000',
    scrim: '#2A1E1680',
    tones: {
      Aging: { fill: '#F6E3B8', ink: '#6A4A00' },
      Opened: { fill: '#DCEBD3', ink: '#2F5524' },
      Finished: { fill: '#E7E1D9', ink: '#575049' },
      warning: { fill: '#FBE0D2', ink: '#8A3000' },
      tag: { fill: '#F1DFCB', ink: '#7A3E1D' },
    },
    series: [
      '#7A3E1D',
      '#B57A14',
      '#557A45',
      '#3D6A78',
      '#B5573B',
      '#6B4E8A',
      '#2F8A7C',
      '#A8456F',
      '#3B4F9A',
      '#857F1F',
      '#4A4541',
    ],
  },
  dark: {
    background: '#17120E',
    surface: '#221B15',
    text: '#F2E8DB',
    muted: '#B6A694',
    primary: '#E5A56B',
    onPrimary: '#2E1706',
    primaryContainer: '#4A2E19',
    divider: '#3A2F26',
    outline: '#8A7A69',
    error: '#F2B8B5',
    stars: '#F0B550',
    scrim: '#000000A6',
    tones: {
      Aging: { fill: '#453411', ink: '#F3D48A' },
      Opened: { fill: '#22371C', ink: '#B7DDA6' },
      Finished: { fill: '#332D27', ink: '#CFC6BB' },
      warning: { fill: '#4D2313', ink: '#FFB99A' },
      tag: { fill: '#4A2E19', ink: '#E5A56B' },
    },
    series: [
      '#E5A56B',
      '#F3D48A',
      '#9CC58A',
      '#86B6C4',
      '#E08268',
      '#B9A0DC',
      '#5FC4B0',
      '#E893B8',
      '#8496E8',
      '#BDB84A',
      '#CFC6BB',
    ],
  },
};
