import {useScrollToTop} from '@react-navigation/native';
import {useCallback, useEffect, useRef, useState, type FC} from 'react';
import {StyleSheet, View, type FlatList} from 'react-native';
import {queryVisiblePosts} from '../../../domain/queries';
import {formatCount} from '../../../domain/text';
import type {Post} from '../../../domain/wall/types';
import {Button} from '../../components/Button';
import {TabHeader} from '../../components/Header';
import {ArrowUp, MessagesSquare, PenLine} from '../../components/icons';
import {layoutStyles} from '../../components/layout';
import {ListRow} from '../../components/ListRow';
import {Screen} from '../../components/Screen';
import {SHADOWS} from '../../constants/theme';
import {useIsMember, useProfileValue} from '../../hooks/useAccount';
import {useIsOnline} from '../../hooks/useConnection';
import {useLiveList} from '../../hooks/useLiveList';
import {useAppNavigation} from '../../navigation/routes';
import {OfflineNotice} from '../shared/OfflineBanner';
import {PagedList} from '../shared/PagedList';
import {DeletePostSheet, ReportPostSheet} from './PostActionSheets';
import {PostCard} from './PostCard';

/** Past this scroll offset, someone is reading and new posts are held back. */
const READING_OFFSET = 40;

export const WallScreen: FC = () => {
  const navigation = useAppNavigation();
  const isMember = useIsMember();
  const isOnline = useIsOnline();
  const userId = useProfileValue(profile => profile?.id);
  const blocks = useProfileValue(profile => profile?.blocks);
  const list = useLiveList(queryVisiblePosts());
  const listRef = useRef<FlatList<Post>>(null);
  const [deferredAfter, setDeferredAfter] = useState<number | null>(null);
  const [actionPost, setActionPost] = useState<Post | null>(null);
  useScrollToTop(listRef);

  const posts = list.items.filter(post => !blocks?.includes(post.authorId));
  const shownPosts = posts.filter(
    post => deferredAfter === null || post.createdAt <= deferredAfter,
  );
  const deferredPosts = posts.slice(0, posts.length - shownPosts.length);
  const isOwnPostDeferred = deferredPosts.some(
    post => post.authorId === userId,
  );

  const showNewest = useCallback(() => {
    listRef.current?.scrollToOffset({offset: 0, animated: false});
    setDeferredAfter(null);
  }, []);

  useEffect(() => {
    if (isOwnPostDeferred) {
      showNewest();
    }
  }, [isOwnPostDeferred, showNewest]);

  const openActions = useCallback(
    (post: Post) =>
      isMember
        ? setActionPost(post)
        : navigation.navigate('SignIn', {purpose: 'report'}),
    [isMember, navigation],
  );

  const ActionSheet =
    actionPost?.authorId === userId ? DeletePostSheet : ReportPostSheet;
  const header = (!isOnline || !isMember) && (
    <>
      <OfflineNotice message="Posting needs a connection." />
      {!isMember && (
        <ListRow
          icon={PenLine}
          title="Sign in to post"
          subtitle="Share your night with the crowd"
          onPress={() => navigation.navigate('SignIn', {purpose: 'post'})}
        />
      )}
    </>
  );

  return (
    <Screen>
      <TabHeader caption="From the crowd" title="Wall">
        {isMember && (
          <Button
            isRound
            size="small"
            tone="panel"
            icon={PenLine}
            label="Post"
            disabled={!isOnline}
            onPress={() => navigation.navigate('Compose')}
          />
        )}
      </TabHeader>
      <View style={layoutStyles.fill}>
        <PagedList
          ref={listRef}
          list={{...list, items: shownPosts}}
          header={header}
          emptyState={{
            icon: MessagesSquare,
            title: 'No posts yet',
            message: 'Be the first to share your night.',
          }}
          renderItem={post => (
            <PostCard
              post={post}
              isOwn={post.authorId === userId}
              onOpenActions={openActions}
            />
          )}
          onScroll={({nativeEvent}) =>
            setDeferredAfter(
              nativeEvent.contentOffset.y > READING_OFFSET
                ? deferredAfter ?? posts[0]?.createdAt ?? null
                : null,
            )
          }
        />
        {deferredPosts.length > 0 && (
          <Button
            isRound
            size="small"
            icon={ArrowUp}
            label={formatCount(deferredPosts.length, 'new post')}
            onPress={showNewest}
            style={styles.newPosts}
          />
        )}
      </View>
      {actionPost && (
        <ActionSheet post={actionPost} onClose={() => setActionPost(null)} />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  newPosts: {
    position: 'absolute',
    top: 10,
    alignSelf: 'center',
    boxShadow: SHADOWS.floating,
  },
});
