export const EMAIL_FIELD_PROPS = {
  label: 'Email',
  inputMode: 'email',
  autoComplete: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
  enterKeyHint: 'next',
  submitBehavior: 'submit',
} as const;

export const CURRENT_PASSWORD_FIELD_PROPS = {
  label: 'Password',
  isPassword: true,
  autoComplete: 'current-password',
} as const;
