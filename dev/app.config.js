const { name, slug, scheme, version, orientation, userInterfaceStyle } =
  require('../app.json').expo;

/** Native settings stay in the root `app.json`, from which a development build is made. */
module.exports = {
  name,
  slug,
  scheme,
  version,
  orientation,
  userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
  web: { bundler: 'metro', output: 'single' },
};
