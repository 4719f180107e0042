const { name, slug, version, orientation, userInterfaceStyle } = require('../app.json').expo;

module.exports = {
  name,
  slug,
  version,
  orientation,
  userInterfaceStyle,
  icon: '../assets/icon.png',
  platforms: ['ios', 'android', 'web'],
  web: { favicon: '../assets/icon.png' },
};
