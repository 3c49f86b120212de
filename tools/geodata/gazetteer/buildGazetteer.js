import { mkdirSync, writeFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';
import Papa from 'papaparse';
import { findMaximum, groupByKey } from './circles.js';
import { readPostcodePoints } from './geoLitePostcodes.js';
import { createNameRows } from './localityNames.js';
import { assignRadii, estimateRadiusFromParts, measureBorderRadius } from './localityRadii.js';
import { readMunicipalBorders } from './municipalBorders.js';
import { createPostcodes } from './postcodes.js';
import { readLocalities } from './readLocalities.js';

const OUTPUT_DIRECTORY = new URL('../../../server/data/', import.meta.url);

const roundCircle = ({ lat, lng, radius_m }) => ({
  lat: Number(lat.toFixed(4)),
  lng: Number(lng.toFixed(4)),
  radius_m: Math.ceil(radius_m / 100) * 100,
});

function createLocalityRow(locality, capitalsByProvince) {
  const { id, name, parent, region, country, population } = locality;
  const town = locality.isDistrict ? parent?.name : null;
  const capital = findMaximum(
    capitalsByProvince.get(locality.provinceCode) ?? [],
    (other) => other.population,
  );
  // A part of a municipality is left out, as its name is too often also that of a street or an estate.
  const province_capital_id = parent || capital === locality ? null : capital?.id;
  return { id, name, town, region, country, ...roundCircle(locality), population, province_capital_id };
}

function createPostcodeRow(postcode) {
  const { code, country, town, population, precision } = postcode;
  return { search_key: code, country, town, ...roundCircle(postcode), population, precision };
}

/** Writes a CSV file whose columns are those of the table, in the table's order. */
function writeTable(table, rows) {
  const content = gzipSync(Papa.unparse(rows, { newline: '\n' }), { level: 9 });
  writeFileSync(new URL(`${table}.csv.gz`, OUTPUT_DIRECTORY), content);
  console.log(`${table}: ${rows.length} rows, ${(content.length / 1e6).toFixed(2)} MB`);
}

/** Compares the estimate used in other countries with the municipal borders of Germany and Spain. */
function printEstimateCoverage(localities, borders) {
  for (const minPopulation of [0, 10_000, 100_000]) {
    const ratios = localities
      .filter((town) => town.parts && town.population >= minPopulation && measureBorderRadius(town, borders))
      .map((town) => estimateRadiusFromParts(town, town.parts) / measureBorderRadius(town, borders))
      .sort((first, second) => first - second);
    const share = ratios.filter((ratio) => ratio >= 1).length / ratios.length;
    console.log(
      `${ratios.length} towns from ${minPopulation} inhabitants: the estimated radius contains the whole border of ` +
        `${(100 * share).toFixed(0)}%; median estimate/actual ${ratios[ratios.length >> 1].toFixed(2)}`,
    );
  }
}

const localities = readLocalities();
const borders = readMunicipalBorders();
assignRadii(localities, borders);
printEstimateCoverage(localities, borders);

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
const capitalsByProvince = groupByKey(localities, ({ isCapital, provinceCode }) => isCapital && provinceCode);
writeTable(
  'localities',
  localities.map((locality) => createLocalityRow(locality, capitalsByProvince)),
);
writeTable('locality_names', localities.flatMap(createNameRows));
writeTable('postcodes', createPostcodes(readPostcodePoints(), localities).map(createPostcodeRow));
