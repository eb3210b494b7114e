/** The parts of a scrolling page. The title scrolls too, which leaves room for large text. */
import { createContext, useCallback, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from './keyboard';
import { Text } from './Text.js';
import { GUTTER, MAIN_ACTION_SIZE, useTheme } from './theme.js';

/**
 * @import { ReactNode } from 'react'
 * @import { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller'
 */

// The footer rides on the keyboard, so a field must clear both, with its counter.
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

/** Scrolls a form until one of its parts is at the top. */
export const ScrollToContext = createContext(/** @type {(part: View) => void} */ (() => {}));

/** @param {{ children: ReactNode }} props */
function FormScroll({ children }) {
  const scroller = useRef(/** @type {KeyboardAwareScrollViewRef | null} */ (null));
  const content = useRef(/** @type {View | null} */ (null));
  const scrollTo = useCallback((/** @type {View} */ part) => {
    if (!content.current) return;
    part.measureLayout(content.current, (_, top) =>
      scroller.current?.scrollTo({ y: top - GUTTER, animated: false }),
    );
  }, []);
  return (
    <KeyboardAwareScrollView
      ref={scroller}
      bottomOffset={FIELD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
    >
      <View ref={content} collapsable={false}>
        <ScrollToContext value={scrollTo}>{children}</ScrollToContext>
      </View>
    </KeyboardAwareScrollView>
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
    <FormScroll>{content}</FormScroll>
  ) : (
    <ScrollView tabIndex={0}>{content}</ScrollView>
  );
}

/** @param {{ title: string, aside?: ReactNode, children: ReactNode }} props */
export function Section({ title, aside, children }) {
  return (
    <View style={styles.section}>
      <View style={styles.sectionTitle}>
        <Text kind="caption" tone="quiet" role="heading">
          {title}
        </Text>
        {aside}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  title: { gap: 4, padding: GUTTER, paddingTop: 12 },
  content: { gap: 20, padding: GUTTER },
  section: { gap: 6 },
  sectionTitle: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 10 },
});
