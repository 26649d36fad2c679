import { isOnboarded } from '@pahiya/core/accounts';
import { Outlet, ScrollRestoration } from 'react-router';
import Notice from './Notice';
import Sidebar from './Sidebar';

export default function Layout({ user }) {
  return (
    <div className="flex min-h-dvh flex-col lg:flex-row">
      <Sidebar user={user} />
      <main className="mx-auto flex w-full max-w-7xl min-w-0 flex-col gap-4 p-4 lg:p-6">
        {!isOnboarded(user) && (
          <Notice tone="due">To see reports and the log, sign in to the Pahiya app once and choose a handle.</Notice>
        )}
        <Outlet />
      </main>
      <ScrollRestoration />
    </div>
  );
}
