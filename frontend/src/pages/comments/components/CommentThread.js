import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CommentBubble } from './CommentBubble';
import { CommentComposer } from './CommentComposer';
import { Card, QueryView, SectionHeader, Text, TextLink } from '../../../components';
import { useCommentsQuery, useCreateComment } from '../hooks';

const COLLAPSED_COMMENT_COUNT = 10;

function CommentList({ comments }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const hiddenCount = isExpanded ? 0 : Math.max(0, comments.length - COLLAPSED_COMMENT_COUNT);
  if (comments.length === 0) return <Text tone="neutral">{t('comments.empty')}</Text>;
  return (
    <>
      {hiddenCount > 0 && (
        <TextLink
          label={t('comments.showEarlier', { count: hiddenCount })}
          onPress={() => setIsExpanded(true)}
        />
      )}
      {comments.slice(hiddenCount).map((comment) => (
        <CommentBubble key={comment.id} comment={comment} />
      ))}
    </>
  );
}

/**
 * The comments of the record at `parentPath`, as a section of a `Screen`. `resource` is the
 * resource kind that the parent publishes for a new comment.
 */
export function CommentThread({ parentPath, resource }) {
  const { t } = useTranslation();
  const commentsQuery = useCommentsQuery(parentPath, resource);
  const createComment = useCreateComment(parentPath, resource);
  return (
    <>
      <SectionHeader title={t('comments.title')} caption={commentsQuery.data?.length} />
      <QueryView query={commentsQuery}>
        {(comments) => (
          <Card>
            <CommentList comments={comments} />
            <CommentComposer onSend={createComment} />
          </Card>
        )}
      </QueryView>
    </>
  );
}
