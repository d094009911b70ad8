const {
  name,
  slug,
  scheme,
  orientation,
  userInterfaceStyle,
  backgroundColor,
} = require('../app.config');

module.exports = {
  name,
  slug,
  scheme,
  orientation,
  userInterfaceStyle,
  backgroundColor,
  web: { favicon: '../assets/mark.png' },
};
