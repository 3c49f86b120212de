import { Portal } from '@gorhom/portal';
import { useEffect } from 'react';
import { Keyboard, KeyboardAvoidingView, Pressable, StyleSheet } from 'react-native';
import { palette } from '../constants/theme.js';
import { useRegisterOverlay } from '../context/OverlayContext.jsx';
import { useAnnouncement } from '../hooks/useAnnouncement.js';
import { useBackButton } from '../hooks/useBackButton.js';
import { useRouteChange } from '../hooks/useRouteChange.js';

/**
 * Dims the app and shows its children above it. It is not a native modal, because iOS cannot present
 * a share sheet, a file picker or a second modal while a native modal closes.
 */
const Overlay = ({ label, onClose, style, children }) => {
  useRegisterOverlay();
  useAnnouncement(label);
  useBackButton(onClose);
  // A link, a notification or the end of the session can change the screen under it.
  useRouteChange(onClose);
  useEffect(() => {
    Keyboard.dismiss();
  }, []);
  return (
    <Portal>
      <KeyboardAvoidingView
        behavior="padding"
        role="dialog"
        aria-label={label}
        accessibilityViewIsModal
        onAccessibilityEscape={onClose}
        style={[styles.overlay, style]}
      >
        <Pressable aria-hidden focusable={false} onPress={onClose} style={StyleSheet.absoluteFill} />
        {children}
      </KeyboardAvoidingView>
    </Portal>
  );
};

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, backgroundColor: palette.backdrop },
});

export default Overlay;
