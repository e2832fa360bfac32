import {useState, type FC, type PropsWithChildren} from 'react';
import {displayNameSchema} from '../../../domain/accounts/schemas';
import {Button} from '../../components/Button';
import {useRuntime} from '../../context/RuntimeContext';
import {useAccountStatus, useProfileValue} from '../../hooks/useAccount';
import {useVenue} from '../../hooks/useCatalogue';
import {useAppNavigation, type StackScreen} from '../../navigation/routes';
import {MenuLink} from '../shared/MenuLink';
import {SingleFieldForm} from '../shared/SingleFieldForm';
import {AboutLink} from './AboutScreen';
import {CredentialsForm, type CredentialsMode} from './CredentialsForm';
import {DISPLAY_NAME_FIELD} from './fields';
import {WelcomeLayout} from './WelcomeLayout';

const TITLES: Record<CredentialsMode, string> = {
  signIn: 'Come on in',
  createAccount: 'Join the crowd',
  resetPassword: 'Reset password',
};

const PURPOSE_MESSAGES = {
  reminder: 'Sign in to get a reminder for this show.',
  follow: 'Sign in to follow artists.',
  post: 'Sign in to post to the Wall.',
  report: 'Sign in to report a post.',
};

const IncompleteAccount: FC<{onClose?(): void}> = ({onClose}) => {
  const navigation = useAppNavigation();
  const {api, session} = useRuntime();
  const isDeleting = useProfileValue(profile => profile?.isDeleting);
  return (
    <WelcomeLayout
      title={isDeleting ? 'Almost gone' : 'One last thing'}
      message={
        isDeleting
          ? 'Your account isn’t fully deleted yet.'
          : 'What should we call you?'
      }
      onClose={onClose}>
      {!isDeleting && (
        <SingleFieldForm
          field={DISPLAY_NAME_FIELD}
          schema={displayNameSchema}
          submitLabel="Finish my account"
          onSubmit={displayName => api.call('createProfile', {displayName})}
        />
      )}
      <Button tone="outline" label="Sign out" onPress={session.signOut} />
      <Button
        tone={isDeleting ? 'danger' : 'link'}
        label="Delete account"
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </WelcomeLayout>
  );
};

const SignInFlow: FC<
  PropsWithChildren<{message?: string; onClose?(): void}>
> = ({message, onClose, children}) => {
  const [mode, setMode] = useState<CredentialsMode>('signIn');
  const venue = useVenue();
  if (useAccountStatus() === 'incomplete') {
    return <IncompleteAccount onClose={onClose} />;
  }
  const welcomeMessage = message ?? `Earn points at ${venue.name}.`;
  return (
    <WelcomeLayout
      title={TITLES[mode]}
      message={
        mode === 'resetPassword'
          ? 'We’ll email you a link to set a new one.'
          : welcomeMessage
      }
      onClose={onClose}>
      <CredentialsForm mode={mode} onChangeMode={setMode} />
      {children}
    </WelcomeLayout>
  );
};

export const GuestHomeScreen: FC = () => (
  <SignInFlow>
    <MenuLink />
    <AboutLink />
  </SignInFlow>
);

/** Signing in removes this route, which returns to the screen that opened it. */
export const SignInScreen: StackScreen<'SignIn'> = ({route, navigation}) => (
  <SignInFlow
    message={route.params && PURPOSE_MESSAGES[route.params.purpose]}
    onClose={navigation.goBack}
  />
);
