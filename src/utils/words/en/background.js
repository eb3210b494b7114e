export default {
  title: 'Sending your work',
  text: 'Photos and finished stops are going to the office.',
};
