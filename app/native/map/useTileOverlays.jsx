import { useEffect } from 'react';
import { UrlTile } from 'react-native-maps';
import { TILE_LAYERS, TILE_PIXEL_SIZE } from '../../constants/tileLayers.js';
import { useServices } from '../../context/ServicesContext.jsx';
import { getTileDirectoryUrl, prepareTiles, useTileRevision } from './tileDirectory.js';

/** Returns one keyed `UrlTile` per layer of the bundled tile set. */
export const useTileOverlays = () => {
  const { crashReporter } = useServices();
  const { revision } = useTileRevision();

  useEffect(() => {
    prepareTiles().catch((error) => crashReporter.reportError(error, { operation: 'prepare_tiles' }));
  }, [crashReporter]);

  // `minimumZ` stays unset: with `maximumNativeZ`, Android dereferences a null URL below it.
  // An overlay remembers which tiles were missing, so a new revision mounts new overlays.
  return TILE_LAYERS.map(({ name, pathTemplate, maxNativeZoom }, index) => (
    <UrlTile
      key={`tiles:${name}:${revision}`}
      urlTemplate={`${getTileDirectoryUrl()}/${pathTemplate}`}
      tileSize={TILE_PIXEL_SIZE}
      maximumNativeZ={maxNativeZoom}
      zIndex={index - TILE_LAYERS.length}
      shouldReplaceMapContent={index === 0}
    />
  ));
};
