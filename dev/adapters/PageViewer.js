import { GAP, SCREEN_PADDING, usePalette } from 'rappo-app/src/theme';
import { ScrollView } from 'react-native';

export function PageViewer({ pages }) {
  const imageStyle = { width: '100%', borderRadius: 6, boxShadow: usePalette().shadow };
  return (
    <ScrollView contentContainerStyle={{ gap: GAP, padding: SCREEN_PADDING }}>
      {pages.map(({ uri, label }) => (
        <img key={uri} src={uri} alt={label} style={imageStyle} />
      ))}
    </ScrollView>
  );
}
