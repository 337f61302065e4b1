module.exports = {
  dependencies: {
    // Its Android sources are an unused template that breaks the Gradle build.
    'react-native-watch-connectivity': {platforms: {android: null}},
  },
};
