/** Stands in for expo-image-picker. It reports a wrong size, as real pickers do for rotated photos. */
export const picked = (size) => ({
  canceled: false,
  assets: [{ uri: `file:///picked/${size}.jpg`, width: 1, height: 1 }],
});

export const CameraType = { back: 'back' };
export const requestCameraPermissionsAsync = jest.fn(async () => ({ granted: true }));
export const launchCameraAsync = jest.fn(async () => picked('4032x3024'));
export const launchImageLibraryAsync = jest.fn(async () => picked('4032x3024'));
export const getPendingResultAsync = jest.fn(async () => null);
