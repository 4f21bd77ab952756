module.exports = {
  dependencies: {
    // iOS reads QR codes with AVFoundation, so it does not need ML Kit.
    'react-native-vision-camera-barcode-scanner': { platforms: { ios: null } },
  },
};
