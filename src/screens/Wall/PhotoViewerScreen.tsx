import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {StackHeader} from '../../components/Header';
import {layoutStyles} from '../../components/layout';
import {LoadState} from '../../components/LoadState';
import {Screen, ScrollBody} from '../../components/Screen';
import {useRuntime} from '../../context/RuntimeContext';
import type {StackScreen} from '../../navigation/routes';

export const PhotoViewerScreen: StackScreen<'PhotoViewer'> = ({route}) => {
  const {photoUrl, authorName} = route.params;
  const {RemoteImage} = useRuntime();
  const {bottom} = useSafeAreaInsets();
  const [hasFailed, setHasFailed] = useState(false);

  return (
    <Screen>
      <StackHeader isModal title={authorName} />
      {hasFailed ? (
        <ScrollBody>
          <LoadState status="failed" onRetry={() => setHasFailed(false)} />
        </ScrollBody>
      ) : (
        <View
          accessible
          role="img"
          aria-label={`Photo by ${authorName}`}
          style={[layoutStyles.fill, {marginBottom: bottom}]}>
          <RemoteImage
            uri={photoUrl}
            resizeMode="contain"
            style={StyleSheet.absoluteFill}
            onError={() => setHasFailed(true)}
          />
        </View>
      )}
    </Screen>
  );
};
