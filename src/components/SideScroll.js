import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Icon } from './Icon.js';
import { Tap } from './Tap.js';
import { TOUCH_SIZE, useTheme } from './theme.js';

/**
 * A strip of photos that scrolls sideways, with an arrow for as long as more lie beyond its edge.
 * @param {{ children: import('react').ReactNode }} props
 */
export function SideScroll({ children }) {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const scroller = useRef(/** @type {ScrollView | null} */ (null));
  const [width, setWidth] = useState(0);
  const [contentWidth, setContentWidth] = useState(0);
  const [offset, setOffset] = useState(0);
  const hasMore = width > 0 && offset + width < contentWidth - 4;
  return (
    <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <ScrollView
        horizontal
        ref={scroller}
        contentContainerStyle={styles.strip}
        onContentSizeChange={setContentWidth}
        onScroll={({ nativeEvent }) => setOffset(nativeEvent.contentOffset.x)}
        scrollEventThrottle={100}
      >
        {children}
      </ScrollView>
      {hasMore && (
        <Tap
          aria-label={t('photo.more')}
          onPress={() => scroller.current?.scrollTo({ x: offset + width - TOUCH_SIZE })}
          style={[
            styles.more,
            { backgroundColor: tones.strong.ground, borderColor: tones.plain.ground },
          ]}
        >
          <Icon name="forward" tone="strong" />
        </Tap>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { gap: 10, paddingBottom: 4 },
  more: {
    position: 'absolute',
    top: 18,
    right: 0,
    alignItems: 'center',
    justifyContent: 'center',
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    borderWidth: 3,
    borderRadius: TOUCH_SIZE / 2,
  },
});
