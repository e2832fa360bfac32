import {useState, type FC} from 'react';
import {FormProvider} from 'react-hook-form';
import {
  displayNameSchema,
  MAGIC_LINK_MINUTES,
  newPasswordSchema,
} from '../../../domain/accounts/schemas';
import {CallError} from '../../../domain/callError';
import {getErrorMessage} from '../../../domain/errorMessages';
import {
  createObjectSchema,
  createStringSchema,
  emailSchema,
} from '../../../domain/schemas';
import {Button} from '../../components/Button';
import {ErrorText} from '../../components/Field';
import {FormText} from '../../components/FormText';
import {Mail, WandSparkles} from '../../components/icons';
import {Row} from '../../components/layout';
import {Notice} from '../../components/Notice';
import {useRuntime} from '../../context/RuntimeContext';
import {useCall} from '../../hooks/useCall';
import {useSubmitForm} from '../../hooks/useSubmitForm';
import {
  DISPLAY_NAME_FIELD,
  EMAIL_FIELD,
  NEW_PASSWORD_FIELD,
  PASSWORD_FIELD,
} from './fields';

const MODES = {
  signIn: {
    submitLabel: 'Sign in',
    schema: createObjectSchema({
      email: emailSchema,
      password: createStringSchema().required('Enter your password.'),
    }),
  },
  createAccount: {
    submitLabel: 'Create account',
    schema: createObjectSchema({
      displayName: displayNameSchema,
      email: emailSchema,
      password: newPasswordSchema,
    }),
  },
  resetPassword: {
    submitLabel: 'Send reset link',
    schema: createObjectSchema({email: emailSchema}),
  },
};

export type CredentialsMode = keyof typeof MODES;

const EMPTY_VALUES = {displayName: '', email: '', password: ''};

interface CredentialsFormProps {
  mode: CredentialsMode;
  onChangeMode(mode: CredentialsMode): void;
}

export const CredentialsForm: FC<CredentialsFormProps> = ({
  mode,
  onChangeMode,
}) => {
  const {api, local, session} = useRuntime();
  const [confirmation, setConfirmation] = useState<string | null>(null);

  const createAccount = async ({
    email,
    password,
    displayName,
  }: typeof EMPTY_VALUES) => {
    await api.createUser(email, password);
    await api.call('createProfile', {displayName}).catch(() => {
      throw new CallError('no-response', {
        userMessage:
          'Your account was created, but the connection dropped. Sign in to finish.',
      });
    });
  };

  const submitValues = async (values: typeof EMPTY_VALUES) => {
    setConfirmation(null);
    if (mode === 'signIn') {
      await session.authenticate(() =>
        api.signInWithPassword(values.email, values.password),
      );
    } else if (mode === 'createAccount') {
      await session.authenticate(() => createAccount(values));
    } else {
      await api.sendPasswordReset(values.email);
      setConfirmation(
        `If ${values.email} has an account, a reset link is on its way.`,
      );
    }
  };

  const {form, isSubmitting, formError, submit} = useSubmitForm(
    MODES[mode].schema,
    EMPTY_VALUES,
    submitValues,
  );

  const magicLink = useCall('requestMagicLink', {
    onMutate: ({email}) => local.magicLinkEmail.save(email),
    onSuccess: (_, {email}) =>
      setConfirmation(
        `Check ${email} for your link. It works for ${MAGIC_LINK_MINUTES} minutes.`,
      ),
    onError: error => form.setError('root', {message: getErrorMessage(error)}),
  });

  const clearMessages = () => {
    form.clearErrors();
    setConfirmation(null);
  };

  const requestMagicLink = async () => {
    clearMessages();
    if (await form.trigger('email', {shouldFocus: true})) {
      magicLink.mutate({email: emailSchema.cast(form.getValues('email'))});
    }
  };

  const renderModeLink = (nextMode: CredentialsMode, label: string) => (
    <Button
      tone="link"
      size="small"
      label={label}
      onPress={() => {
        clearMessages();
        onChangeMode(nextMode);
      }}
    />
  );

  const hasPassword = mode !== 'resetPassword';
  return (
    <FormProvider {...form}>
      {mode === 'createAccount' && (
        <FormText
          {...DISPLAY_NAME_FIELD}
          autoFocus
          returnKeyType="next"
          onSubmitEditing={() => form.setFocus('email')}
        />
      )}
      <FormText
        {...EMAIL_FIELD}
        returnKeyType={hasPassword ? 'next' : 'send'}
        onSubmitEditing={hasPassword ? () => form.setFocus('password') : submit}
      />
      {hasPassword && (
        <FormText
          {...(mode === 'signIn' ? PASSWORD_FIELD : NEW_PASSWORD_FIELD)}
          returnKeyType="go"
          onSubmitEditing={submit}
        />
      )}
      <ErrorText message={formError} />
      {confirmation !== null && (
        <Notice tone="success" icon={Mail} message={confirmation} />
      )}
      <Button
        label={MODES[mode].submitLabel}
        isLoading={isSubmitting}
        onPress={submit}
      />
      {hasPassword && (
        <Button
          tone="soft"
          icon={WandSparkles}
          label="Email me a magic link"
          isLoading={magicLink.isPending}
          onPress={requestMagicLink}
        />
      )}
      {mode === 'signIn' ? (
        <Row wrap justify="space-around">
          {renderModeLink('createAccount', 'Create account')}
          {renderModeLink('resetPassword', 'Forgot password?')}
        </Row>
      ) : (
        renderModeLink('signIn', 'Back to sign in')
      )}
    </FormProvider>
  );
};
