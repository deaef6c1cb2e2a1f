// AsyncStorage on Android refuses every write once its database reaches 6 MB. The alerts of an outbreak and a
// large palette collection could fill that, and a storm report could then not be queued.
const { withGradleProperties } = require('expo/config-plugins');

const PROPERTY = { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '50' };

module.exports = function withStorageLimit(config) {
  return withGradleProperties(config, (mod) => {
    mod.modResults = [...mod.modResults.filter(({ key }) => key !== PROPERTY.key), PROPERTY];
    return mod;
  });
};
