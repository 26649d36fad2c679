import { useState } from 'react';
import { api } from '../../api/client';
import ActionButton from '../../components/ActionButton';
import Field from '../../components/Field';

const LENGTHS = { 1: '1 month', 3: '3 months', 12: '1 year', '': 'Until it is ended' };

export default function PremiumButton({ user }) {
  const [months, setMonths] = useState('1');
  const setTo = (premium) => (reason) => api.put(`/staff/users/${user.id}/premium`, { ...premium, reason });

  return user.isPremium ? (
    <ActionButton
      key="end"
      label="End Premium"
      message="They keep everything they have, and the free limits apply to what they add. This does not cancel or refund a store subscription."
      reasons={['Refunded', 'Granted by mistake']}
      run={setTo({ isPremium: false })}
    />
  ) : (
    <ActionButton
      label="Grant Premium"
      reasons={['Paid directly', 'Goodwill']}
      run={setTo({ isPremium: true, months: Number(months) || null })}
    >
      <Field label="For" options={LENGTHS} value={months} onChange={setMonths} />
    </ActionButton>
  );
}
