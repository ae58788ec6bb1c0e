module.exports = {
  dependencies: {
    // Its ML Kit uploads usage metrics, and iOS has no permission that blocks them.
    // DeviceOptics detects faces on iOS instead.
    'react-native-vision-camera-face-detector': { platforms: { ios: null } },
  },
};
