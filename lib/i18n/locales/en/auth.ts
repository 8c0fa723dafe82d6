export const auth = {
  tagline: 'For lending staff',
  signIn: 'Sign in',
  email: 'E-mail',
  password: 'Password',
  showPassword: 'Show password',
  hidePassword: 'Hide password',
  help: 'Your administrator issues accounts and resets passwords.',
};
