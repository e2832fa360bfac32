import {useState, type FC, type PropsWithChildren} from 'react';
import {StyleSheet} from 'react-native';
import {formatTimeAgo} from '../../../domain/time/nights';
import type {Post} from '../../../domain/wall/types';
import {Avatar} from '../../components/Avatar';
import {Image} from '../../components/icons';
import {Column, Row} from '../../components/layout';
import {Notice} from '../../components/Notice';
import {Text} from '../../components/Text';
import {createThemedStyles} from '../../components/theme';
import {Touchable} from '../../components/Touchable';
import {RADII} from '../../constants/theme';
import {useRuntime} from '../../context/RuntimeContext';
import {useVenue} from '../../hooks/useCatalogue';
import {useNow} from '../../hooks/useVenueTime';
import {useAppNavigation, type StackParams} from '../../navigation/routes';

export const TimeAgo: FC<{instant: number}> = ({instant}) => (
  <Text variant="caption" color="muted">
    {formatTimeAgo(instant, useNow(), useVenue().timeZone)}
  </Text>
);

const PostPhoto: FC<StackParams['PhotoViewer']> = ({photoUrl, authorName}) => {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const {RemoteImage} = useRuntime();
  const [hasFailed, setHasFailed] = useState(false);

  return hasFailed ? (
    <Notice
      tone="muted"
      icon={Image}
      message="The photo didn’t load."
      action={{label: 'Try again', onPress: () => setHasFailed(false)}}
    />
  ) : (
    <Touchable
      aria-label={`View photo by ${authorName}`}
      onPress={() => navigation.navigate('PhotoViewer', {photoUrl, authorName})}
      style={styles.photo}>
      <RemoteImage
        uri={photoUrl}
        resizeMode="cover"
        style={StyleSheet.absoluteFill}
        onError={() => setHasFailed(true)}
      />
    </Touchable>
  );
};

/** A post's author, text and photo. Its children sit beside the author. */
export const PostContent: FC<PropsWithChildren<{post: Post}>> = ({
  post,
  children,
}) => (
  <>
    <Row gap={10}>
      <Avatar name={post.authorName} />
      <Column fill>
        <Text variant="strong" numberOfLines={2}>
          {post.authorName}
        </Text>
        <TimeAgo instant={post.createdAt} />
      </Column>
      {children}
    </Row>
    <Text>{post.text}</Text>
    {post.photoUrl !== null && (
      <PostPhoto photoUrl={post.photoUrl} authorName={post.authorName} />
    )}
  </>
);

const useStyles = createThemedStyles(colors => ({
  // A fixed ratio keeps rows from moving as their photos load.
  photo: {
    aspectRatio: 4 / 3,
    overflow: 'hidden',
    borderRadius: RADII.thumbnail,
    backgroundColor: colors.sunken,
  },
}));
