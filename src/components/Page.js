/** The parts of a scrolling page. The title scrolls too, which leaves room for large text. */
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { Text } from './Text.js';
import { GUTTER, MAIN_ACTION_SIZE, useTheme } from './theme.js';

/** @import { ReactNode } from 'react' */

// The footer rides on the keyboard, so a field must clear both, with its counter and its error.
const FIELD_CLEARANCE = MAIN_ACTION_SIZE * 2 + GUTTER;

/** @param {{ title: string, above?: string | null, children?: ReactNode }} props */
export function PageTitle({ title, above, children }) {
  const { ground } = useTheme().tones.header;
  return (
    <View style={[styles.title, { backgroundColor: ground }]}>
      {!!above && (
        <Text kind="caption" tone="header">
          {above}
        </Text>
      )}
      <Text kind="title" tone="header" role="heading">
        {title}
      </Text>
      {children}
    </View>
  );
}

/** @param {{ title?: ReactNode, children: ReactNode, isForm?: boolean }} props */
export function Page({ title, children, isForm }) {
  const content = (
    <>
      {title}
      <View style={styles.content}>{children}</View>
    </>
  );
  return isForm ? (
    <KeyboardAwareScrollView bottomOffset={FIELD_CLEARANCE} keyboardShouldPersistTaps="handled">
      {content}
    </KeyboardAwareScrollView>
  ) : (
    <ScrollView tabIndex={0}>{content}</ScrollView>
  );
}

/** @param {{ title: string, children: ReactNode }} props */
export function Section({ title, children }) {
  return (
    <View style={styles.section}>
      <Text kind="caption" tone="quiet" role="heading">
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  title: { gap: 4, padding: GUTTER, paddingTop: 12 },
  content: { gap: 20, padding: GUTTER },
  section: { gap: 6 },
});
