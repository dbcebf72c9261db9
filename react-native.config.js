module.exports = {
  dependencies: {
    // iOS scans QR codes with the camera session itself, without ML Kit.
    'react-native-vision-camera-barcode-scanner': { platforms: { ios: null } },
  },
};
