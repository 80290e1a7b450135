import { View } from 'react-native';

import { Avatar, Text } from '../../../components';
import { useUser } from '../../../stores/sessionStore';
import { createStyles, RADII } from '../../../theme';
import { formatRecentTimestamp } from '../../../utils/recentTimestamps';

export function CommentBubble({ comment }) {
  const styles = useStyles();
  const isOwnComment = useUser()?.id === comment.author_id;
  return (
    <View style={styles.row}>
      <Avatar name={comment.author.name} size={32} />
      <View style={[styles.bubble, isOwnComment && styles.ownBubble]}>
        <View style={styles.byline}>
          <Text variant="pill">{comment.author.name}</Text>
          <Text variant="small" tone="neutral">
            {formatRecentTimestamp(comment.created_at)}
          </Text>
        </View>
        <Text selectable>{comment.body}</Text>
      </View>
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  row: { flexDirection: 'row', gap: 8 },
  bubble: {
    flex: 1,
    gap: 2,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: RADII.button,
    borderTopLeftRadius: 4,
    backgroundColor: palette.inset,
  },
  ownBubble: { backgroundColor: palette.tones.primary.background },
  byline: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 8 },
}));
