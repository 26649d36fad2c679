import { Link, useSearchParams } from 'react-router';

/** A row of a SplitView's list. Picking it puts its `id` in the address as `open`. */
export default function PickRow({ id, isOpen, children }) {
  const [params] = useSearchParams();
  return (
    <Link
      to={`?${new URLSearchParams({ ...Object.fromEntries(params), open: id })}`}
      preventScrollReset
      aria-current={isOpen}
      className={`flex flex-col gap-1 rounded-md border border-hairline bg-card p-3 hover:bg-tint ${isOpen ? 'md:border-outline md:bg-tint' : ''}`}
    >
      {children}
    </Link>
  );
}
