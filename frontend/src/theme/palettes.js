const SHARED_COLORS = {
  brand: '#0B5ED7',
  brandAccent: '#1792FE',
  onBrand: '#FFFFFF',
  headerControl: 'rgba(255, 255, 255, 0.18)',
  headerChip: 'rgba(6, 30, 74, 0.24)',
  badge: '#BE2433',
};

export const LIGHT_PALETTE = {
  ...SHARED_COLORS,
  headerGradient: ['#0B5ED7', '#1792FE'],
  page: '#EEF4FF',
  backdrop: 'rgba(8, 16, 30, 0.55)',
  card: '#FFFFFF',
  inset: '#F3F6FB',
  hairline: '#E2E8F0',
  outline: '#C3CEDD',
  illustration: '#D3E3FF',
  chartSeries: ['#0B5ED7', '#C96A00', '#17753A', '#8A3FD1', '#BE2433', '#0A7F8C'],
  text: '#1E293B',
  textSecondary: '#5B6B82',
  shadow: '0 2px 8px rgba(20, 50, 100, 0.06)',
  tones: {
    primary: { foreground: '#0B5ED7', background: '#E3F0FF' },
    success: { foreground: '#17753A', background: '#E3F6E9' },
    warning: { foreground: '#9A4E00', background: '#FFF1DC' },
    error: { foreground: '#BE2433', background: '#FDE8EA' },
    neutral: { foreground: '#5B6B82', background: '#F3F6FB' },
  },
};

export const DARK_PALETTE = {
  ...SHARED_COLORS,
  headerGradient: ['#0A3D8C', '#0F63B8'],
  page: '#0C1524',
  backdrop: 'rgba(0, 0, 0, 0.7)',
  card: '#152238',
  inset: '#1C2D49',
  hairline: '#263957',
  outline: '#3A5076',
  illustration: '#163560',
  chartSeries: ['#6DB6FF', '#FFC274', '#6FD794', '#CDA4FF', '#FF949D', '#63D8E3'],
  text: '#EAF1FB',
  textSecondary: '#9DAEC6',
  shadow: '0 2px 8px rgba(0, 0, 0, 0.2)',
  tones: {
    primary: { foreground: '#6DB6FF', background: '#163560' },
    success: { foreground: '#6FD794', background: '#143826' },
    warning: { foreground: '#FFC274', background: '#40290B' },
    error: { foreground: '#FF949D', background: '#47191F' },
    neutral: { foreground: '#9DAEC6', background: '#1C2D49' },
  },
};
