import withAsyncStorageSize from '../../plugins/withAsyncStorageSize.js';

const buildProperty = (key, value) => ({ type: 'property', key, value });

const applyPlugin = async (properties) => {
  const config = withAsyncStorageSize({ name: 'ZoneAhead', slug: 'zoneahead' });
  const result = await config.mods.android.gradleProperties({
    ...config,
    modRequest: {},
    modResults: properties,
  });
  return result.modResults;
};

it.each([
  ['adds the database size', []],
  ['replaces an earlier database size', [buildProperty('AsyncStorage_db_size_in_MB', '6')]],
])('%s and keeps the other Gradle properties', async (_name, sizeProperties) => {
  const hermesProperty = buildProperty('hermesEnabled', 'true');
  expect(await applyPlugin([...sizeProperties, hermesProperty])).toEqual([
    hermesProperty,
    buildProperty('AsyncStorage_db_size_in_MB', '512'),
  ]);
});
