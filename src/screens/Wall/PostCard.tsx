import {memo} from 'react';
import {StyleSheet} from 'react-native';
import type {Post} from '../../../domain/wall/types';
import {Card} from '../../components/Card';
import {Chip} from '../../components/Chip';
import {IconButton} from '../../components/IconButton';
import {Flag, Trash} from '../../components/icons';
import {Row} from '../../components/layout';
import {PostContent} from '../shared/PostContent';

interface PostCardProps {
  post: Post;
  isOwn: boolean;
  onOpenActions(post: Post): void;
}

export const PostCard = memo<PostCardProps>(({post, isOwn, onOpenActions}) => (
  <Card role="article">
    <PostContent post={post}>
      <Row style={styles.actions}>
        {isOwn && <Chip label="You" />}
        <IconButton
          tone="plain"
          icon={isOwn ? Trash : Flag}
          label={
            isOwn ? 'Delete your post' : `Report post by ${post.authorName}`
          }
          onPress={() => onOpenActions(post)}
        />
      </Row>
    </PostContent>
  </Card>
));

const styles = StyleSheet.create({actions: {marginRight: -8}});
