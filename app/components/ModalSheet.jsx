import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COMPACT_FONT_SCALE, palette, radii, spacing } from '../constants/theme.js';
import { BottomInsetContext } from '../context/BottomInsetContext.jsx';
import AppText from './AppText.jsx';
import IconButton from './IconButton.jsx';
import Overlay from './Overlay.jsx';
import Row from './Row.jsx';
import ScrollBody from './ScrollBody.jsx';

const SLIDE_DISTANCE = 80;
const SLIDE_DURATION_MS = 180;

/**
 * A titled sheet that is open while it is mounted. It scrolls its children, unless `hasOwnList` says that
 * they include a list with `scrollBodyProps`. Keep a text input's state inside `children`: props reach them
 * a render late.
 */
const ModalSheet = ({ title, onClose, hasOwnList = false, children }) => {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [translateY] = useState(() => new Animated.Value(SLIDE_DISTANCE));
  useEffect(() => {
    Animated.timing(translateY, { toValue: 0, duration: SLIDE_DURATION_MS, useNativeDriver: true }).start();
  }, [translateY]);
  const marginTop = insets.top + spacing.xxl;
  return (
    <Overlay label={title} onClose={onClose} style={styles.overlay}>
      <Animated.View style={[styles.sheet, { marginTop, transform: [{ translateY }] }]}>
        <Row style={styles.header}>
          <AppText
            variant="title"
            role="heading"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            style={styles.title}
          >
            {title}
          </AppText>
          <IconButton icon="close" label={t('common.close')} onPress={onClose} />
        </Row>
        <BottomInsetContext value={insets.bottom}>
          {hasOwnList ? (
            children
          ) : (
            <ScrollBody alwaysBounceVertical={false} contentContainerStyle={styles.content}>
              {children}
            </ScrollBody>
          )}
        </BottomInsetContext>
      </Animated.View>
    </Overlay>
  );
};

const styles = StyleSheet.create({
  overlay: { justifyContent: 'flex-end' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: palette.surface,
  },
  header: {
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
    paddingLeft: spacing.xl,
    paddingRight: spacing.sm,
  },
  title: { flex: 1, minWidth: 0 },
  content: { gap: 10, paddingTop: spacing.xs },
});

export default ModalSheet;
