import { LoaderCircle } from 'lucide-react';

export default function Loading() {
  return (
    <div role="status" aria-label="Loading" className="flex justify-center p-12">
      <LoaderCircle size={32} className="animate-spin text-outline" />
    </div>
  );
}
