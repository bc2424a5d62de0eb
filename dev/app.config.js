const getReleaseConfig = require('../app.config');

module.exports = () => ({
  ...getReleaseConfig(),
  platforms: ['ios', 'android', 'web'],
  web: { output: 'single' },
});
