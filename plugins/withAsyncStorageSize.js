const { withGradleProperties } = require("expo/config-plugins");

const PROPERTY = { type: "property", key: "AsyncStorage_db_size_in_MB", value: "256" };

/** Raises Android's AsyncStorage limit, whose default of 6 MB holds about 3,000 entries. */
module.exports = function withAsyncStorageSize(config) {
  return withGradleProperties(config, (gradleConfig) => {
    const otherProperties = gradleConfig.modResults.filter(({ key }) => key !== PROPERTY.key);
    return { ...gradleConfig, modResults: [...otherProperties, PROPERTY] };
  });
};
