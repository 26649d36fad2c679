export default function Card({ title, actions, className = '', children }) {
  return (
    <section
      className={`flex min-w-0 flex-col gap-4 rounded-md border border-hairline bg-card p-4 sm:p-5 ${className}`}
    >
      {title && (
        <div className="flex flex-wrap items-center justify-between gap-2">
          <h2 className="min-w-0 text-lg">{title}</h2>
          {actions && <div className="flex flex-wrap items-center gap-2">{actions}</div>}
        </div>
      )}
      {children}
    </section>
  );
}
