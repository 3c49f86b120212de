const { name, version } = require('../app.config.js');

module.exports = {
  name,
  version,
  slug: 'zoneahead-preview',
  platforms: ['web'],
};
