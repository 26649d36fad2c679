import { CircleDashed } from 'lucide-react';
import { api } from '../../api/client';
import { useWrite } from '../../api/queries';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Notice from '../../components/Notice';
import TextLink from '../../components/TextLink';

function StartCommunitiesButton() {
  const write = useWrite(() => api.post('/staff/starter-communities'));
  return (
    <div className="flex shrink-0 flex-col gap-2">
      <Button kind="primary" busy={write.isPending} onClick={() => write.mutate()}>
        Create starter communities
      </Button>
      {write.error && <Notice>{write.error.message}</Notice>}
    </div>
  );
}

const STEPS = {
  communities: {
    name: 'Communities',
    effect:
      'New owners have nowhere to ask. This starts one for each vehicle type and common model: empty, and yours to run.',
    button: <StartCommunitiesButton />,
  },
  sms: { name: 'SMS', effect: 'People can sign in by email only.', fix: 'Set the SMS_ settings' },
  smsNotice: {
    name: 'SMS notice',
    effect: "A number is not told when its account's number or email changes.",
    fix: 'Set SMS_NOTICE_TEXT',
  },
  lookup: { name: 'Plate lookup', effect: "Owners type their vehicle's details.", fix: 'Set the RC_ settings' },
  prices: {
    name: 'Fuel prices',
    effect: 'Trips have no cost until the owner types a price.',
    fix: 'Import prices',
    to: '/prices',
  },
  priceFeed: {
    name: 'Daily price update',
    effect: 'Prices change only when staff change them.',
    fix: 'Set FUEL_PRICES_URL',
  },
  places: { name: 'Nearby places', effect: 'Save place offers no suggestions.', fix: 'Run npm run places' },
  mods: {
    name: 'Mods',
    effect: 'The Mods tab shows only its categories and cautions.',
    fix: 'Add mods',
    to: '/catalogue',
  },
  grievanceContact: {
    name: 'Grievance contact',
    effect: "India's IT Rules require you to publish one.",
    fix: 'Set GRIEVANCE_CONTACT',
  },
};

export default function SetupCard({ notSetUp }) {
  if (!notSetUp.length) return <Notice tone="good">Everything is set up.</Notice>;
  return (
    <Card title="Not set up yet">
      <ul className="divide-y divide-hairline">
        {notSetUp.map((step) => {
          const { name, effect, fix, to, button } = STEPS[step];
          return (
            <li key={step} className="flex gap-3 py-3 first:pt-0 last:pb-0">
              <CircleDashed size={20} className="shrink-0 text-due" />
              <div className="flex grow justify-between gap-x-4 gap-y-1 max-sm:flex-col sm:items-center">
                <div>
                  <p className="font-semibold">{name}</p>
                  <p className="text-quiet">{effect}</p>
                </div>
                {button ?? (to ? <TextLink to={to}>{fix}</TextLink> : <p>{fix} on the server</p>)}
              </div>
            </li>
          );
        })}
      </ul>
    </Card>
  );
}
