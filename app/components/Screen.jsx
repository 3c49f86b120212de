import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { palette, spacing } from '../constants/theme.js';
import { BottomInsetContext } from '../context/BottomInsetContext.jsx';
import ScreenHeader from './ScreenHeader.jsx';

/**
 * The frame of a screen: header, body and a footer that stays above the keyboard and the home bar.
 * Without a footer the body reaches under the home bar, so it must be a `ScrollBody` or use `scrollBodyProps`.
 * @param {boolean} [props.hasMenu] A drawer screen, with the menu button and a large title, in place of Back.
 * @param {*} [props.actions] `IconButton`s at the end of the bar.
 * @param {*} [props.accessory] A short text or badge beside the title. A compact screen omits it beside
 *   `actions` or with large text.
 * @param {*} [props.headerContent] A search field or chips under the title.
 * @param {boolean} [props.isWhite] A white body, for forms, in place of the grey page under cards.
 */
const Screen = ({ headerContent, footer, isWhite = false, children, ...headerProps }) => {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, isWhite && styles.white, footer && { paddingBottom: insets.bottom }]}>
      <KeyboardAvoidingView behavior="padding" style={styles.flexible}>
        <ScreenHeader {...headerProps}>{headerContent}</ScreenHeader>
        <View style={styles.flexible}>
          <BottomInsetContext value={footer ? 0 : insets.bottom}>{children}</BottomInsetContext>
        </View>
        {footer && <View style={styles.footer}>{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: palette.page },
  white: { backgroundColor: palette.surface },
  flexible: { flex: 1 },
  footer: {
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
});

export default Screen;
