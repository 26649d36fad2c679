import { useCallback } from 'react';
import { useRead } from '../../api/queries';

/** A photo that its owner shares. It is fetched with the bearer, which an img cannot send. */
export default function SharedPhoto({ id, alt }) {
  const { data, error } = useRead(`/media/${id}`, undefined, { responseType: 'blob', staleTime: 'static' });

  const show = useCallback(
    (image) => {
      const url = (image.src = URL.createObjectURL(data));
      return () => URL.revokeObjectURL(url);
    },
    [data],
  );

  return (
    <div className="flex min-h-32 items-center justify-center overflow-hidden rounded-sm bg-hairline text-quiet">
      {error ? "Couldn't load this photo" : data && <img ref={show} alt={alt} className="max-h-80" />}
    </div>
  );
}
