module.exports = require('./withCanvasKit')(require('jest-environment-node').TestEnvironment);
