const { expo } = require('../app.json');

// Expo Go and the browser run no config plugins.
module.exports = {
  ...expo,
  plugins: [],
  icon: '../assets/icon.png',
  platforms: [...expo.platforms, 'web'],
  web: { favicon: '../assets/icon.png' },
};
