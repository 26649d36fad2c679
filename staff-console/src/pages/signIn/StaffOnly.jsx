import { isStaff } from '@pahiya/core/community';
import { useSession } from '../../api/session';
import Layout from '../../components/Layout';
import QueryState from '../../components/QueryState';
import SignOutButton from '../../components/SignOutButton';
import Doorway from './Doorway';
import SignInPage from './SignInPage';

function pageFor(user) {
  if (!user) return <SignInPage />;
  if (isStaff(user)) return <Layout user={user} />;
  return (
    <Doorway
      title="This account isn't staff"
      message="The console is only for the people who run Pahiya. Your garage is in the app."
    >
      <SignOutButton />
    </Doorway>
  );
}

/** Shows the console to staff alone. The server checks every request as well. */
export default function StaffOnly() {
  return <QueryState query={useSession()}>{pageFor}</QueryState>;
}
