import {useMutation} from '@tanstack/react-query';
import {Image, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Button} from '../../components/Button';
import {StackHeader} from '../../components/Header';
import {
  Check,
  CircleAlert,
  Download,
  RotateCcw,
  Send,
  Share,
} from '../../components/icons';
import {Column} from '../../components/layout';
import {Notice} from '../../components/Notice';
import {getContentStyle, Screen} from '../../components/Screen';
import {TileGrid} from '../../components/TileGrid';
import {showToast} from '../../components/Toast';
import {useRuntime} from '../../context/RuntimeContext';
import {useIsMember} from '../../hooks/useAccount';
import type {StackScreen} from '../../navigation/routes';
import {showShareError, useOpenSettings} from '../shared/systemActions';
import {PhotoFrame} from './PhotoFrame';

export const BoothPreviewScreen: StackScreen<'BoothPreview'> = ({
  route,
  navigation,
}) => {
  const {photoUri} = route.params;
  const {photos, permissions, media, postDrafts, local} = useRuntime();
  const isMember = useIsMember();
  const openSettings = useOpenSettings();

  const save = useMutation({
    mutationFn: async () => {
      if ((await permissions.request('gallery')) !== 'granted') {
        return 'denied';
      }
      await photos.saveToGallery(photoUri);
      return 'saved';
    },
  });
  const isSaved = save.data === 'saved';

  const saveOnce = () => {
    if (!isSaved && !save.isPending) {
      save.mutate();
    }
  };

  const composePost = () => {
    if (local.postDraft.getState()?.isUnconfirmed) {
      showToast(
        'Finish your last post first',
        'Then come back to post this photo.',
        'error',
      );
    }
    postDrafts.editDraft({photoUri});
    navigation.navigate('Compose');
  };

  return (
    <Screen>
      <StackHeader isModal title="Looking good" />
      <Column
        fill
        gap={12}
        style={[styles.body, {paddingBottom: useSafeAreaInsets().bottom + 16}]}>
        <PhotoFrame>
          <Image
            accessible
            aria-label="Your booth photo"
            source={{uri: photoUri}}
            style={StyleSheet.absoluteFill}
          />
        </PhotoFrame>
        <Column gap={10} style={getContentStyle('sheet')}>
          {isSaved && (
            <Notice
              tone="success"
              icon={Check}
              message="Saved to your photos"
            />
          )}
          {save.data === 'denied' && (
            <Notice
              tone="danger"
              icon={CircleAlert}
              message="Couldn’t save: photo access is off. You can still share it."
              action={{label: 'Settings', onPress: openSettings}}
            />
          )}
          {save.isError && (
            <Notice
              tone="danger"
              icon={CircleAlert}
              message="Couldn’t save the photo. You can still share it."
            />
          )}
          <TileGrid
            columnCount={3}
            tiles={[
              {icon: RotateCcw, title: 'Retake', onPress: navigation.goBack},
              {
                icon: isSaved ? Check : Download,
                title: isSaved ? 'Saved' : 'Save',
                onPress: saveOnce,
              },
              {
                icon: Share,
                title: 'Share',
                onPress: () =>
                  photos.shareImage(photoUri).catch(showShareError),
              },
            ]}
          />
          {media && (
            <Button
              icon={Send}
              label="Post to the Wall"
              onPress={
                isMember
                  ? composePost
                  : () => navigation.navigate('SignIn', {purpose: 'post'})
              }
            />
          )}
        </Column>
      </Column>
    </Screen>
  );
};

const styles = StyleSheet.create({body: {paddingTop: 8}});
