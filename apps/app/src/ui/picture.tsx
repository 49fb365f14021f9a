import { type ReactElement, useEffect, useState } from 'react';
import { Image, type ImageProps } from 'react-native';
import { addressOfJpeg } from '../platform/picture';

export function Picture({
  jpeg,
  ...image
}: { readonly jpeg: Uint8Array } & Omit<ImageProps, 'source'>): ReactElement | null {
  const [uri, setUri] = useState<string>();
  useEffect(() => {
    const address = addressOfJpeg(jpeg);
    setUri(address.uri);
    return () => void address.release();
  }, [jpeg]);
  return uri ? <Image source={{ uri }} accessibilityIgnoresInvertColors {...image} /> : null;
}
