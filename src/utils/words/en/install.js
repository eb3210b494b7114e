export default {
  title: 'Install the app first',
  why: 'On the Home Screen it opens without signal and keeps your work safe. The browser may clear work that has not been sent.',
  share: 'Tap Share. It may be under the ••• button.',
  add: 'Choose “Add to Home Screen”, then Add.',
  open: 'Open Lawn Crew from your Home Screen, and sign in there.',
  notListed: 'Can’t find it? Open this page in Safari.',
  stay: 'Continue in the browser',
  otherTab: 'Lawn Care Crew is open in another tab. Close that one to use it here.',
  businessAccount: 'Sign in with your business account',
};
