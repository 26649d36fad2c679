export default function Page({ title, subtitle, actions, children }) {
  return (
    <>
      <title>{`${title} · Pahiya staff`}</title>
      <header className="flex flex-wrap items-center justify-between gap-3">
        <div className="min-w-0">
          <h1 className="text-2xl">{title}</h1>
          {subtitle && <p className="text-quiet">{subtitle}</p>}
        </div>
        {actions && <div className="flex flex-wrap gap-2">{actions}</div>}
      </header>
      {children}
    </>
  );
}
