import { useEffect, useState } from 'react';
import { useDevice } from '../../contexts/DeviceContext';
import type { LocalFile } from '../../services/DeviceServices';

/** Holds one photo, and deletes its file when it is replaced or the component unmounts. */
export function useTemporaryPhoto(): [
  LocalFile | null,
  (photo: LocalFile | null) => void,
] {
  const { images } = useDevice();
  const [photo, setPhoto] = useState<LocalFile | null>(null);

  useEffect(
    () => () => {
      if (photo) {
        images.deleteImage(photo);
      }
    },
    [images, photo],
  );

  return [photo, setPhoto];
}
