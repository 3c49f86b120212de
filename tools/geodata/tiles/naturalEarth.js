import path from 'node:path';
import shapefile from 'shapefile';

/** Reads the features of a 1:10m layer, such as `cultural/roads`, from the Natural Earth directory. */
export const readNaturalEarthLayer = async (naturalEarthDirectory, layerPath) => {
  const { dir, name } = path.parse(layerPath);
  const filePath = path.join(naturalEarthDirectory, dir, `ne_10m_${name}.shp`);
  const { features } = await shapefile.read(filePath, undefined, { encoding: 'utf8' });
  return features.filter((feature) => feature.geometry);
};

/** The lines of a LineString or MultiLineString. */
export const getLines = ({ type, coordinates }) => (type === 'LineString' ? [coordinates] : coordinates);

/** The polygons of a Polygon or MultiPolygon. */
export const getPolygons = ({ type, coordinates }) => (type === 'Polygon' ? [coordinates] : coordinates);

export const isMotorway = ({ properties }) =>
  properties.type === 'Major Highway' || properties.expressway === 1;
