import {LIMITS} from '../../../domain/limits';
import type {FormTextProps} from '../../components/FormText';
import {CircleUserRound, Lock, Mail} from '../../components/icons';

export const EMAIL_FIELD: FormTextProps = {
  name: 'email',
  label: 'Email',
  icon: Mail,
  inputMode: 'email',
  autoCapitalize: 'none',
  autoComplete: 'email',
  autoCorrect: false,
};

export const PASSWORD_FIELD: FormTextProps = {
  name: 'password',
  label: 'Password',
  icon: Lock,
  secureTextEntry: true,
  autoCapitalize: 'none',
  autoComplete: 'current-password',
  autoCorrect: false,
};

export const NEW_PASSWORD_FIELD: FormTextProps = {
  ...PASSWORD_FIELD,
  autoComplete: 'new-password',
  hint: `At least ${LIMITS.passwordMinLength} characters.`,
};

export const DISPLAY_NAME_FIELD: FormTextProps = {
  name: 'displayName',
  label: 'Display name',
  hint: 'Staff see it at the bar, and everyone sees it on your posts.',
  icon: CircleUserRound,
  autoCapitalize: 'words',
  autoComplete: 'name',
  autoCorrect: false,
};
