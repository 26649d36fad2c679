import Brand from '../../components/Brand';

/** The frame of the pages that come before the console. */
export default function Doorway({ title, message, children }) {
  return (
    <main className="flex min-h-dvh items-center justify-center bg-linear-to-br from-ink via-dusk to-ember p-4">
      <div className="flex w-sm max-w-full flex-col gap-5 rounded-lg bg-card p-6">
        <Brand />
        <div>
          <h1 className="text-2xl">{title}</h1>
          <p className="text-quiet">{message}</p>
        </div>
        {children}
      </div>
    </main>
  );
}
