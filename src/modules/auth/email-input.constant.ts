export const EMAIL_INPUT_PROPS = {
  name: 'email',
  label: 'E-mail',
  icon: 'mail-outline',
  inputMode: 'email',
  autoCapitalize: 'none',
  autoComplete: 'username',
  autoCorrect: false,
} as const;
