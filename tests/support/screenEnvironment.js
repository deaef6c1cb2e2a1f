module.exports = require('./withCanvasKit')(require('@react-native/jest-preset/jest/react-native-env'));
