import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FooterContext } from './Button.js';
import { Icon } from './Icon.js';
import { KeyboardStickyView } from './keyboard';
import { Notice } from './Notice.js';
import { StopNews } from './StopNews.js';
import { Tap } from './Tap.js';
import { Text } from './Text.js';
import { GUTTER, TOUCH_SIZE, useTheme } from './theme.js';
import { Toast } from './Toast.js';

/** @import { ReactNode } from 'react' */

/**
 * The frame of every screen. Messages and actions take room of their own, so they cover nothing.
 * @param {object} props
 * @param {ReactNode} props.children
 * @param {ReactNode} [props.footer] The main actions, within reach of a thumb.
 * @param {ReactNode} [props.topAction] An action to keep far from the main ones.
 * @param {() => void} [props.onBack]
 * @param {boolean} [props.aboveTabs] The tab bar already keeps clear of the home bar.
 * @param {boolean} [props.inFront]
 * @param {'offline' | 'serverDown' | null} [props.outage]
 * @param {import('../utils/words/stopNews.js').NewsItem[]} [props.news] About the stop in hand.
 * @param {() => void} [props.onOpenQueue]
 * @param {import('../utils/state/toasts.js').Toast[]} [props.toasts]
 */
function Frame(props) {
  const { children, footer, topAction, onBack, aboveTabs, inFront = true } = props;
  const { outage, news = [], onOpenQueue, toasts = [] } = props;
  const { t } = useTranslation();
  const { tones } = useTheme();
  const insets = useSafeAreaInsets();
  const ground = { backgroundColor: tones.plain.ground };
  const clearance = {
    paddingBottom: aboveTabs ? 0 : insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <View style={[styles.fill, ground, clearance]}>
      <View style={{ backgroundColor: tones.header.ground, paddingTop: insets.top }}>
        {onBack && (
          <View style={styles.topBar}>
            <Tap aria-label={t('action.back')} onPress={onBack} style={styles.back}>
              <Icon name="back" tone="header" size={20} />
              <Text kind="label" tone="header">
                {t('action.back')}
              </Text>
            </Tap>
            {topAction}
          </View>
        )}
      </View>
      {outage && (
        <Notice compact tone="caution" icon={outage === 'offline' ? 'offline' : 'warning'}>
          {t(outage)}
        </Notice>
      )}
      <View style={styles.fill}>{children}</View>
      <KeyboardStickyView offset={{ opened: insets.bottom }} style={ground}>
        {news.length > 0 && <StopNews items={news} onOpenQueue={onOpenQueue} />}
        {toasts.map((toast) => (
          <Toast key={toast.id} toast={toast} />
        ))}
        {footer && (
          <View style={[styles.footer, { borderColor: tones.raised.ground }]}>
            <FooterContext value={inFront}>{footer}</FooterContext>
          </View>
        )}
      </KeyboardStickyView>
    </View>
  );
}

/** A covered screen is redrawn only when it comes to the front, so that it slows no tap. */
export const Screen = memo(Frame, (was, now) => was.inFront === false && now.inFront === false);

/**
 * A title in the top bar, for a screen whose picture needs the room.
 * @param {{ title: string, above?: string }} props
 */
export function TopTitle({ title, above }) {
  return (
    <View style={styles.fill}>
      <Text kind="label" tone="header" style={styles.right}>
        {above}
      </Text>
      <Text kind="barTitle" tone="header" role="heading" style={styles.right}>
        {title}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  right: { textAlign: 'right' },
  topBar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingRight: GUTTER,
    paddingVertical: 4,
  },
  back: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    minHeight: TOUCH_SIZE,
    paddingLeft: GUTTER - 4,
    paddingRight: GUTTER,
  },
  footer: { gap: 8, paddingHorizontal: GUTTER, paddingVertical: 10, borderTopWidth: 2 },
});
