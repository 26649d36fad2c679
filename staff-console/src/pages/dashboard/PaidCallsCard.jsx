import { formatNumber } from '@pahiya/core/money';
import Card from '../../components/Card';
import Notice from '../../components/Notice';

const NEARLY = 0.8;

const SERVICES = {
  sms: { name: 'SMS', setting: 'SMS_DAILY_LIMIT', effect: 'people can sign in by email only' },
  lookup: { name: 'plate lookups', setting: 'RC_DAILY_LIMIT', effect: "owners type their vehicle's details" },
};

export default function PaidCallsCard({ service, used, ceiling }) {
  const { name, setting, effect } = SERVICES[service];
  return (
    <Card title={`${formatNumber(used)} of ${formatNumber(ceiling)} ${name} today`}>
      {used < ceiling ? (
        <Notice tone={used < NEARLY * ceiling ? 'good' : 'due'}>
          {setting} sets the most that you pay for in a day.
        </Notice>
      ) : (
        <Notice>
          Until midnight in India, {effect}. To allow more, raise {setting}.
        </Notice>
      )}
    </Card>
  );
}
