import { memo, useEffect } from 'react';
import { UrlTile } from 'react-native-maps';
import { TILE_LAYERS, TILE_PIXEL_SIZE } from '../../constants/tileLayers.js';
import { useServices } from '../../context/ServicesContext.jsx';
import { getTileDirectoryUrl, prepareTiles, useTileRevision } from './tileDirectory.js';

const BundledTiles = () => {
  const { crashReporter } = useServices();
  const { revision } = useTileRevision();

  useEffect(() => {
    prepareTiles().catch((error) => crashReporter.reportError(error, { operation: 'prepareTiles' }));
  }, [crashReporter]);

  // `minimumZ` stays unset: with `maximumNativeZ`, Android dereferences a null URL below it.
  // An overlay remembers which tiles were missing, so a new revision mounts new overlays.
  return TILE_LAYERS.map(({ name, pathTemplate, maxNativeZoom }, index) => (
    <UrlTile
      key={`${name}:${revision}`}
      urlTemplate={`${getTileDirectoryUrl()}/${pathTemplate}`}
      tileSize={TILE_PIXEL_SIZE}
      maximumNativeZ={maxNativeZoom}
      zIndex={index - TILE_LAYERS.length}
      shouldReplaceMapContent={index === 0}
    />
  ));
};

export default memo(BundledTiles);
