import {displayNameSchema} from '../../../domain/accounts/schemas';
import {Avatar} from '../../components/Avatar';
import {StackHeader} from '../../components/Header';
import {ListRow} from '../../components/ListRow';
import {Screen, ScrollBody} from '../../components/Screen';
import {showToast} from '../../components/Toast';
import {useRuntime} from '../../context/RuntimeContext';
import {useProfile} from '../../hooks/useAccount';
import type {StackScreen} from '../../navigation/routes';
import {OfflineNotice} from '../shared/OfflineBanner';
import {SingleFieldForm} from '../shared/SingleFieldForm';
import {DISPLAY_NAME_FIELD} from './fields';

export const EditProfileScreen: StackScreen<'EditProfile'> = ({navigation}) => {
  const {api} = useRuntime();
  const profile = useProfile();

  const saveName = async (displayName: string) => {
    await api.saveDisplayName(displayName);
    showToast('Profile saved', 'Earlier posts keep your old name.');
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };

  return (
    profile && (
      <Screen>
        <StackHeader title="Edit profile" />
        <ScrollBody gap={16}>
          <OfflineNotice message="Changes can’t be saved yet." />
          <ListRow
            variant="sunken"
            leading={<Avatar name={profile.displayName} size={52} />}
            title={profile.email}
            subtitle="Only you can see your email."
          />
          <SingleFieldForm
            field={DISPLAY_NAME_FIELD}
            schema={displayNameSchema}
            initialValue={profile.displayName}
            submitLabel="Save profile"
            onSubmit={saveName}
          />
        </ScrollBody>
      </Screen>
    )
  );
};
