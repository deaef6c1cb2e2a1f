import { KeyIcon } from 'phosphor-react-native/src/icons/Key';
import { UserPlusIcon } from 'phosphor-react-native/src/icons/UserPlus';

export const PURPOSE_TEXTS = {
  signUp: {
    title: 'Create account',
    icon: UserPlusIcon,
    heading: 'Just an email and a password',
    message: 'We email you a code to confirm the address, and never send marketing.',
    passwordLabel: 'Password',
    submitLabel: 'Create account',
  },
  resetPassword: {
    title: 'Reset password',
    icon: KeyIcon,
    heading: 'Choose a new password',
    message: 'We email you a code to confirm it is you. Your other devices will be signed out.',
    passwordLabel: 'New password',
    submitLabel: 'Set new password',
  },
};
