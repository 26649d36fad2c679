export default function EmptyState({ icon: Icon, title, message, children }) {
  return (
    <div className="flex flex-col items-center gap-2 px-4 py-10 text-center">
      <span className="rounded-md bg-tint p-4 text-link">
        <Icon size={28} />
      </span>
      <h2 className="text-lg">{title}</h2>
      <p className="max-w-md text-quiet">{message}</p>
      {children && <div className="mt-2 flex flex-wrap justify-center gap-2">{children}</div>}
    </div>
  );
}
