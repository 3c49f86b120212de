import { useTranslation } from 'react-i18next';
import IncompleteCacheState from '../components/IncompleteCacheState.jsx';
import Screen from '../components/Screen.jsx';
import ScrollBody from '../components/ScrollBody.jsx';
import { useAccess } from '../hooks/useAccess.js';
import { useDataStore } from '../hooks/useDataStore.js';
import LockedScreen from '../screens/LockedScreen/index.jsx';
import { sections } from './sections.js';

/** Mounts a screen only when the tier includes its `section` and the cache is complete. */
const ScreenGate = ({ section, hasMenu = false, children }) => {
  const { t } = useTranslation();
  const { hasFeature } = useAccess();
  const isCacheComplete = useDataStore((state) => state.isCacheComplete);
  const { feature } = sections[section];
  const title = t(`common.screen.${section}`);
  if (feature && !hasFeature(feature))
    return <LockedScreen feature={feature} title={title} hasMenu={hasMenu} />;
  if (isCacheComplete) return children;
  return (
    <Screen title={title} hasMenu={hasMenu}>
      <ScrollBody>
        <IncompleteCacheState />
      </ScrollBody>
    </Screen>
  );
};

export default ScreenGate;
