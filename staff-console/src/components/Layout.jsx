import { Outlet, ScrollRestoration } from 'react-router';
import Sidebar from './Sidebar';

export default function Layout({ user }) {
  return (
    <div className="flex min-h-dvh flex-col lg:flex-row">
      <Sidebar user={user} />
      <main className="mx-auto flex w-full max-w-7xl min-w-0 flex-col gap-4 p-4 lg:p-6">
        <Outlet />
      </main>
      <ScrollRestoration />
    </div>
  );
}
