import { useDataStore } from '../hooks/useDataStore.js';
import IncompleteCacheState from './IncompleteCacheState.jsx';
import ScrollBody from './ScrollBody.jsx';

/** Shows its children only over a complete cache, because partial data could read as "Allowed" or "No zones". */
const CacheGate = ({ children }) => {
  const isCacheComplete = useDataStore((state) => state.isCacheComplete);
  if (isCacheComplete) return children;
  return (
    <ScrollBody>
      <IncompleteCacheState />
    </ScrollBody>
  );
};

export default CacheGate;
