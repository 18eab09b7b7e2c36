import { Image, type ImageContentFit } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '@/constants/theme';
import { photoUri } from '@/services/photos';

interface PhotoProps {
  /** A stored photo's name, as in a scan's `photoUris`. */
  name: string | undefined;
  /** Leave out where the text beside the photo already names it. */
  label?: string;
  fit?: ImageContentFit;
  /** Gives the size and the corners. */
  className: string;
}

export function Photo({ name = '', label, fit = 'cover', className }: PhotoProps): ReactElement {
  const [found, setFound] = useState<{ name: string; uri: string | null }>();
  useEffect(() => {
    let current = true;
    void photoUri(name)
      .catch(() => null)
      .then((uri) => current && setFound({ name, uri }));
    return () => {
      current = false;
    };
  }, [name]);
  // A recycled list row must not show the photo of its last scan.
  const uri = found?.name === name ? found.uri : undefined;

  return (
    <View
      aria-hidden={!label}
      className={`items-center justify-center overflow-hidden bg-input ${className}`}
    >
      {uri === null && <ImageOff size={22} color={colors.muted} />}
      {uri ? (
        <Image
          source={{ uri }}
          accessible={label !== undefined}
          accessibilityLabel={label ?? ''}
          contentFit={fit}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}
