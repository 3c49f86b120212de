import { PortalProvider } from '@gorhom/portal';
import { createContext, use, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const OverlayCountContext = createContext(null);

/** Hosts dialogs and sheets, and hides the app from screen readers while one is open. */
export const OverlayProvider = ({ children }) => {
  const [overlayCount, setOverlayCount] = useState(0);
  return (
    <OverlayCountContext value={setOverlayCount}>
      <PortalProvider>
        <View aria-hidden={overlayCount > 0} collapsable={false} style={styles.content}>
          {children}
        </View>
      </PortalProvider>
    </OverlayCountContext>
  );
};

/** Counts the calling component as an open overlay while it is mounted. */
export const useRegisterOverlay = () => {
  const setOverlayCount = use(OverlayCountContext);
  useEffect(() => {
    setOverlayCount((count) => count + 1);
    return () => setOverlayCount((count) => count - 1);
  }, [setOverlayCount]);
};

const styles = StyleSheet.create({
  content: { flex: 1 },
});
