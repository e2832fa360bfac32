import {useMutation} from '@tanstack/react-query';
import type {FC} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {getErrorMessage} from '../../../domain/errorMessages';
import {Button} from '../../components/Button';
import {ErrorText} from '../../components/Field';
import {IconButton} from '../../components/IconButton';
import {Image as ImageIcon, X} from '../../components/icons';
import {createThemedStyles} from '../../components/theme';
import {RADII} from '../../constants/theme';
import {useRuntime} from '../../context/RuntimeContext';
import {pickResizedPhoto} from '../shared/pickImage';

export const DraftPhoto: FC<{photoUri: string | null; isLocked: boolean}> = ({
  photoUri,
  isLocked,
}) => {
  const styles = useStyles();
  const {photos, postDrafts} = useRuntime();
  const selection = useMutation({
    mutationFn: () => pickResizedPhoto(photos),
    onSuccess: photo => photo && postDrafts.editDraft({photoUri: photo.uri}),
  });

  return photoUri ? (
    <View style={styles.frame}>
      <Image
        accessible
        aria-label="Your photo"
        source={{uri: photoUri}}
        resizeMode="contain"
        style={StyleSheet.absoluteFill}
      />
      {!isLocked && (
        <IconButton
          icon={X}
          label="Remove photo"
          onPress={() => postDrafts.editDraft({photoUri: null})}
        />
      )}
    </View>
  ) : (
    <>
      <Button
        tone="soft"
        icon={ImageIcon}
        label="Add a photo"
        disabled={isLocked}
        isLoading={selection.isPending}
        onPress={selection.mutate}
      />
      <ErrorText
        message={selection.error && getErrorMessage(selection.error)}
      />
    </>
  );
};

const useStyles = createThemedStyles(colors => ({
  frame: {
    height: 280,
    alignItems: 'flex-end',
    padding: 8,
    overflow: 'hidden',
    borderRadius: RADII.card,
    backgroundColor: colors.sunken,
  },
}));
