const { expo } = require('../app.json');

// Asset paths and config plugins apply only to native builds, which start from the project root.
const { icon, android, plugins, experiments, ...sharedConfig } = expo;

module.exports = { ...sharedConfig, platforms: [...expo.platforms, 'web'] };
