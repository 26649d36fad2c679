import { Image } from 'lucide-react';
import { API_URL } from '../../api/http';

export default function Thumbnail({ url, alt = '', className }) {
  return (
    <span
      className={`flex shrink-0 items-center justify-center overflow-hidden rounded-sm bg-tint text-link ${className}`}
    >
      {url ? (
        <img src={`${API_URL}${url}?size=thumb`} alt={alt} loading="lazy" className="size-full object-cover" />
      ) : (
        <Image size={18} />
      )}
    </span>
  );
}
