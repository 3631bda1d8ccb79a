const { version } = require('../package.json');

module.exports = {
  name: 'Eyering',
  slug: 'eyering-dev',
  version,
  platforms: ['web'],
  experiments: { reactCompiler: true },
  web: { bundler: 'metro', output: 'single', favicon: '../assets/images/splash-icon.png' },
};
