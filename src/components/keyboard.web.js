/**
 * A browser makes room for its own keyboard. The phone's library does nothing here, and with its
 * animation engine it is a tenth of what a start has to load.
 */
export { ScrollView as KeyboardAwareScrollView, View as KeyboardStickyView } from 'react-native';
export { Fragment as KeyboardProvider } from 'react';
