import { Path, Rect, Svg } from 'react-native-svg';

import { usePalette } from '../../theme';

const STROKE = { fill: 'none', strokeWidth: 4.5, strokeLinecap: 'round', strokeLinejoin: 'round' };

export function Logo({ size = 60 }) {
  const palette = usePalette();
  return (
    <Svg width={size} height={size} viewBox="0 0 60 60" aria-hidden>
      <Rect width={60} height={60} rx={17} fill={palette.onBrand} />
      <Path d="M35.5 15A16 16 0 1 0 45.8 32.8" stroke={palette.brandAccent} {...STROKE} />
      <Path d="M23 29.5l6.5 6.5L45 19" stroke={palette.brand} {...STROKE} />
    </Svg>
  );
}
