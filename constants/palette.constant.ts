const light = {
  primary: '#F7A737',
  'on-primary': '#111827',
  'primary-soft': '#FEF3E2',
  accent: '#A84D08',
  page: '#F0F2F5',
  card: '#FFFFFF',
  chip: '#F3F4F6',
  ink: '#0A0A0A',
  muted: '#5B6472',
  line: '#E5E7EB',
  outline: '#C4C9D2',
  danger: '#B91C1C',
  'danger-soft': '#FEE2E2',
  success: '#166534',
  'success-soft': '#DCFCE7',
  warning: '#92400E',
  'warning-soft': '#FEF3C7',
  teal: '#0F766E',
}

const dark: typeof light = {
  primary: '#D68910',
  'on-primary': '#111827',
  'primary-soft': '#33271A',
  accent: '#FCD34D',
  page: '#0F0F10',
  card: '#1C1C1E',
  chip: '#1F2937',
  ink: '#FAFAFA',
  muted: '#9CA3AF',
  line: '#2E2E2E',
  outline: '#4B5058',
  danger: '#F87171',
  'danger-soft': '#3B1A1A',
  success: '#4ADE80',
  'success-soft': '#14301F',
  warning: '#FCD34D',
  'warning-soft': '#3A2E0E',
  teal: '#2DD4BF',
}

/** Each name is also a Tailwind color, as in `bg-card` and `text-muted`. */
export const PALETTE = { light, dark }

export type ColorName = keyof typeof light
