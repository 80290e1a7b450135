import { Image } from 'react-native';

import { IconTile } from '../../../components';
import { createStyles } from '../../../theme';
import { isPdf } from '../formatting';
import { useThumbnailQuery } from '../hooks';

/** The first page, or the icon of the file type while there is none. */
export function DocumentThumbnail({ document }) {
  const styles = useStyles();
  const uri = useThumbnailQuery(document).data;
  if (uri) return <Image aria-hidden source={{ uri }} style={styles.image} />;
  return isPdf(document) ? (
    <IconTile name="file-pdf-box" tone="error" />
  ) : (
    <IconTile name="image-outline" />
  );
}

const useStyles = createStyles((palette) => ({
  // The negative margin keeps the height of the row when the image replaces the icon.
  image: {
    width: 40,
    height: 56,
    marginVertical: -8,
    borderWidth: 1,
    borderColor: palette.outline,
    borderRadius: 6,
  },
}));
