import { CircleDashed } from 'lucide-react';
import Card from '../../components/Card';
import Notice from '../../components/Notice';
import TextLink from '../../components/TextLink';

const STEPS = {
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
          const { name, effect, fix, to } = STEPS[step];
          return (
            <li key={step} className="flex gap-3 py-3 first:pt-0 last:pb-0">
              <CircleDashed size={20} className="shrink-0 text-due" />
              <div className="flex grow justify-between gap-x-4 gap-y-1 max-sm:flex-col sm:items-center">
                <div>
                  <p className="font-semibold">{name}</p>
                  <p className="text-quiet">{effect}</p>
                </div>
                {to ? <TextLink to={to}>{fix}</TextLink> : <p>{fix} on the server</p>}
              </div>
            </li>
          );
        })}
      </ul>
    </Card>
  );
}
