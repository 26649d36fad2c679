import {
  Flag,
  Fuel,
  LayoutDashboard,
  Lightbulb,
  Menu,
  ScrollText,
  Sparkles,
  Users,
  UserX,
  WholeWord,
  X,
} from 'lucide-react';
import { useState } from 'react';
import { NavLink } from 'react-router';
import Brand from './Brand';
import Button from './Button';
import SignOutButton from './SignOutButton';

const GROUPS = {
  Overview: [['/', 'Dashboard', LayoutDashboard]],
  People: [
    ['/reports', 'Reports', Flag],
    ['/word-list', 'Word list', WholeWord],
    ['/users', 'Users', Users],
    ['/deletions', 'Deletion requests', UserX],
    ['/log', 'Action log', ScrollText],
  ],
  'Shown in the app': [
    ['/catalogue', 'Catalogue', Sparkles],
    ['/suggestions', 'Suggestions', Lightbulb],
    ['/prices', 'Fuel prices', Fuel],
  ],
};

/** Beside the page on a wide screen, and a menu above it on a narrow one. */
export default function Sidebar({ user }) {
  const [isOpen, setOpen] = useState(false);
  return (
    <aside className="flex shrink-0 flex-col gap-5 border-b border-hairline bg-card px-4 py-2 lg:sticky lg:top-0 lg:h-dvh lg:w-65 lg:overflow-y-auto lg:border-r lg:border-b-0 lg:py-5">
      <div className="flex items-center justify-between lg:px-2">
        <Brand />
        <span className="lg:hidden">
          <Button
            kind="bare"
            icon={isOpen ? X : Menu}
            aria-label="Menu"
            aria-expanded={isOpen}
            onClick={() => setOpen(!isOpen)}
          />
        </span>
      </div>
      <div className={`grow flex-col justify-between gap-5 max-lg:pb-3 lg:flex ${isOpen ? 'flex' : 'hidden'}`}>
        <nav className="flex flex-col gap-4">
          {Object.entries(GROUPS).map(([group, links]) => (
            <div key={group}>
              <p className="eyebrow px-3 pb-1">{group}</p>
              {links.map(([to, label, Icon]) => (
                <NavLink
                  key={to}
                  to={to}
                  onClick={() => setOpen(false)}
                  className="flex min-h-11 items-center gap-3 rounded-sm px-3 font-semibold hover:bg-tint aria-[current=page]:bg-action"
                >
                  <Icon size={18} />
                  {label}
                </NavLink>
              ))}
            </div>
          ))}
        </nav>
        <div className="flex flex-col gap-2 border-t border-hairline pt-4">
          <p className="truncate text-quiet">Signed in as {user.displayName ?? user.email ?? user.phone}</p>
          <SignOutButton />
        </div>
      </div>
    </aside>
  );
}
