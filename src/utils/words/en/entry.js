export default {
  invitation: 'Your invitation',
  checking: 'Checking your link…',
  welcome: 'Welcome, {{name}}',
  choosePassword: 'Choose a password to get started.',
  signInAs: 'You sign in as',
  replacesUser:
    'This phone is signed in as {{name}}. Going on signs them out. Their unsent work is kept, though some may wait until they sign in here again.',
  newPassword: 'New password',
  passwordHint: 'At least {{min}} characters.',
  showPassword: 'Show password',
  hidePassword: 'Hide password',
  saveAndSignIn: 'Save and sign in',
  saving: 'Saving…',
  savedWithoutCrew: 'Your password is saved',
  leave: 'Go to the app',

  changePassword: 'Change password',
  currentPassword: 'Current password',
  savePassword: 'Save password',
  changeHint: 'You stay signed in on this phone. Any other phone is signed out.',
  passwordChanged: 'Password changed',
};
