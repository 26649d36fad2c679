import { Image } from 'expo-image';
import useCopySource from '../../hooks/papers/useCopySource';

/** A photo copy. It is drawn from its own file, and no second one is left in the image cache. */
export default function CopyImage({ id, label, ...props }) {
  return (
    <Image
      source={useCopySource(id)}
      cachePolicy="none"
      accessible={Boolean(label)}
      accessibilityLabel={label ?? ''}
      draggable={false}
      loading="eager"
      {...props}
    />
  );
}
