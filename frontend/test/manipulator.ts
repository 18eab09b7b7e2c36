import { File, Paths } from 'expo-file-system';

export const SaveFormat = { JPEG: 'jpeg' };

let count = 0;

/** Stands in for expo-image-manipulator. A test photo's address holds its decoded size, and a saved file describes itself. */
export const ImageManipulator = {
  manipulate(uri) {
    let [width, height] = /(\d+)x(\d+)/.exec(uri)?.slice(1).map(Number) ?? [];
    const context = {
      release() {},
      resize(size) {
        const scale = size.width ? size.width / width : size.height / height;
        [width, height] = [Math.round(width * scale), Math.round(height * scale)];
        return context;
      },
      async renderAsync() {
        if (!width) throw new Error('Not an image');
        const size = { width, height };
        const saveAsync = async ({ format }) => {
          const file = new File(Paths.cache, `resized-${++count}`);
          file.write(`${format} ${size.width}x${size.height}`);
          return { ...size, uri: file.uri };
        };
        return { ...size, saveAsync, release() {} };
      },
    };
    return context;
  },
};
