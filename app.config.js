// app.json describes the phone app. docs/builds.md describes the variables that change it.
const { createTvConfig } = require('./plugins/createTvConfig');

module.exports = ({ config }) => {
  const phoneConfig = { ...config, ios: { ...config.ios, appleTeamId: process.env.APPLE_TEAM_ID } };
  if (process.env.EXPO_TV === '1') return createTvConfig(phoneConfig);
  const carPlugins = process.env.COUPLET_CAR === '1' ? ['./plugins/withCar'] : [];
  return { ...phoneConfig, plugins: [...config.plugins, ...carPlugins] };
};
