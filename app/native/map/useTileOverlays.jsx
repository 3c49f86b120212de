import { useEffect } from 'react';
import { UrlTile } from 'react-native-maps';
import { TILE_LAYERS, TILE_PIXEL_SIZE } from '../../constants/tileLayers.js';
import { useServices } from '../../context/ServicesContext.jsx';
import { prepareTiles, useTileSource } from './tileSource.js';

/** Returns one keyed `UrlTile` per layer of the bundled tile set. */
export const useTileOverlays = () => {
  const { crashReporter } = useServices();
  const { url } = useTileSource();

  useEffect(() => {
    prepareTiles().catch((error) => crashReporter.reportError(error, { operation: 'prepare_tiles' }));
  }, [crashReporter]);

  if (!url) return [];
  // `minimumZ` stays unset: with `maximumNativeZ`, Android dereferences a null URL below it.
  return TILE_LAYERS.map(({ name, pathTemplate, maxNativeZoom }, index) => (
    <UrlTile
      key={`tiles:${name}`}
      urlTemplate={`${url}/${pathTemplate}`}
      tileSize={TILE_PIXEL_SIZE}
      maximumNativeZ={maxNativeZoom}
      zIndex={index - TILE_LAYERS.length}
      shouldReplaceMapContent={index === 0}
    />
  ));
};
