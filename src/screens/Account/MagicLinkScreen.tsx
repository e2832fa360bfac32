import {useMutation} from '@tanstack/react-query';
import {useEffect, useState, type FC} from 'react';
import {newPasswordSchema} from '../../../domain/accounts/schemas';
import {getErrorMessage} from '../../../domain/errorMessages';
import {emailSchema} from '../../../domain/schemas';
import {Button} from '../../components/Button';
import {ErrorText} from '../../components/Field';
import {Spinner} from '../../components/LoadState';
import {showToast} from '../../components/Toast';
import {useRuntime} from '../../context/RuntimeContext';
import {useProfileValue} from '../../hooks/useAccount';
import {useAppNavigation, type StackScreen} from '../../navigation/routes';
import {SingleFieldForm} from '../shared/SingleFieldForm';
import {EMAIL_FIELD, NEW_PASSWORD_FIELD} from './fields';
import {WelcomeLayout} from './WelcomeLayout';

const NewPasswordOffer: FC<{onClose(): void}> = ({onClose}) => {
  const {api} = useRuntime();
  const savePassword = async (password: string) => {
    await api.setPassword(password);
    showToast('Password saved');
    onClose();
  };
  return (
    <WelcomeLayout
      title="You’re in"
      message="This is the first time you’ve proved this email is yours, so we removed the old password and signed out other phones."
      onClose={onClose}>
      <SingleFieldForm
        field={{...NEW_PASSWORD_FIELD, label: 'New password'}}
        schema={newPasswordSchema}
        submitLabel="Save password"
        onSubmit={savePassword}
      />
      <Button tone="link" label="Keep using magic links" onPress={onClose} />
    </WelcomeLayout>
  );
};

const MagicLinkSignIn: FC<{token: string}> = ({token}) => {
  const navigation = useAppNavigation();
  const {api, local, session} = useRuntime();
  const signedInName = useProfileValue(profile => profile?.displayName);
  const [requestedEmail] = useState(() =>
    signedInName ? null : local.magicLinkEmail.getState(),
  );
  const openMe = () => navigation.popTo('Tabs', {screen: 'Me'});

  const {mutate: redeemLink, ...redemption} = useMutation({
    mutationFn: async (email: string) => {
      const {customToken, passwordRemoved} = await api.call('redeemMagicLink', {
        email,
        token,
      });
      await session.authenticate(() => api.signInWithToken(customToken));
      return {passwordRemoved};
    },
    onSuccess: ({passwordRemoved}) => {
      if (!passwordRemoved) {
        openMe();
      }
    },
  });

  useEffect(() => {
    if (requestedEmail) {
      redeemLink(requestedEmail);
    }
  }, [requestedEmail, redeemLink]);

  if (redemption.data?.passwordRemoved) {
    return <NewPasswordOffer onClose={openMe} />;
  }
  if (redemption.isPending || redemption.isSuccess) {
    return (
      <WelcomeLayout
        title="Signing you in"
        message="This takes a moment."
        onClose={openMe}>
        <Spinner label="Signing in" />
      </WelcomeLayout>
    );
  }
  if (signedInName) {
    return (
      <WelcomeLayout
        title="Already in"
        message={`You’re signed in as ${signedInName}.`}
        onClose={openMe}>
        <Button label="Stay signed in" onPress={openMe} />
        <Button
          tone="outline"
          label="Sign out and use this link"
          onPress={session.signOut}
        />
      </WelcomeLayout>
    );
  }
  return (
    <WelcomeLayout
      title="Almost in"
      message="Confirm the email that this link was sent to."
      onClose={openMe}>
      <ErrorText
        message={redemption.error && getErrorMessage(redemption.error)}
      />
      <SingleFieldForm
        field={EMAIL_FIELD}
        schema={emailSchema}
        initialValue={redemption.variables ?? requestedEmail ?? ''}
        submitLabel="Sign in"
        onSubmit={async email => redeemLink(email)}
      />
      <Button tone="soft" label="Ask for a new link" onPress={openMe} />
    </WelcomeLayout>
  );
};

export const MagicLinkScreen: StackScreen<'MagicLink'> = ({route}) => {
  const token = route.params?.token ?? '';
  return <MagicLinkSignIn key={token} token={token} />;
};
