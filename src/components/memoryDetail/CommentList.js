import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../../constants/theme';
import { useCommentsQuery, useDeleteCommentMutation } from '../../hooks/useComments';
import { formatRelativeTime } from '../../utils/dates';
import { formatAuthorName } from '../../utils/memoryLabels';
import AppText from '../AppText';
import MutationConfirmSheet from '../MutationConfirmSheet';
import QueryErrorNotice from '../QueryErrorNotice';
import RoundIconButton from '../RoundIconButton';
import Skeleton from '../Skeleton';
import AuthorAvatar, { AUTHOR_AVATAR_SIZE } from './AuthorAvatar';

const CommentSkeleton = () => (
  <View accessible role="progressbar" aria-label="Loading comments" style={styles.row}>
    <Skeleton width={AUTHOR_AVATAR_SIZE} height={AUTHOR_AVATAR_SIZE} radius={RADIUS.round} />
    <Skeleton width="60%" height={AUTHOR_AVATAR_SIZE} />
  </View>
);

const CommentRow = ({ comment, onDeletePress }) => {
  const authorName = formatAuthorName(comment.author);

  return (
    <View style={styles.row}>
      <AuthorAvatar author={comment.author} />
      <View style={styles.text}>
        <View style={styles.byline}>
          <AppText variant="label" style={styles.author}>
            {authorName}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {formatRelativeTime(comment.created_at)}
          </AppText>
        </View>
        <AppText selectable>{comment.body}</AppText>
      </View>
      {comment.can_delete && (
        <RoundIconButton
          variant="plain"
          icon="dots-horizontal"
          color="textSecondary"
          label={`Delete comment by ${authorName}`}
          onPress={() => onDeletePress(comment)}
          style={styles.deleteButton}
        />
      )}
    </View>
  );
};

const DeleteCommentSheet = ({ comment, onDismiss }) => {
  const deleteMutation = useDeleteCommentMutation(comment.memory_id);

  return (
    <MutationConfirmSheet
      mutation={deleteMutation}
      variables={comment.id}
      visible
      title="Delete this comment?"
      message={`“${comment.body}” will be removed for everyone.`}
      confirmLabel="Delete comment"
      onDismiss={onDismiss}
    />
  );
};

const CommentList = ({ memoryId }) => {
  const { data: comments, error, refetch } = useCommentsQuery(memoryId);
  const [commentToDelete, setCommentToDelete] = useState(null);

  if (!comments) {
    return error ? <QueryErrorNotice error={error} onRetry={refetch} /> : <CommentSkeleton />;
  }
  return (
    <>
      {comments.length === 0 && (
        <AppText variant="bodySmall" color="textSecondary">
          No comments yet. A few words now will be lovely to read in years to come.
        </AppText>
      )}
      {comments.map((comment) => (
        <CommentRow key={comment.id} comment={comment} onDeletePress={setCommentToDelete} />
      ))}
      {commentToDelete && (
        <DeleteCommentSheet comment={commentToDelete} onDismiss={() => setCommentToDelete(null)} />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 10 },
  text: { flex: 1 },
  byline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
  author: { flexShrink: 1 },
  deleteButton: { marginTop: -SPACING.md, marginHorizontal: -SPACING.md },
});

export default CommentList;
