module.exports = {
  dependencies: {
    // iOS reads QR codes with AVFoundation. This package's ML Kit pod would
    // raise the deployment target and break simulator builds.
    'react-native-vision-camera-barcode-scanner': {platforms: {ios: null}},
  },
};
