module.exports = {
  dependencies: {
    // Sign in with Apple is offered only on iOS.
    '@invertase/react-native-apple-authentication': {
      platforms: {android: null},
    },
  },
};
