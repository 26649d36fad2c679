import { vehicleName } from '@pahiya/core/vehicles';
import { api } from '../../api/client';
import { usePages, useRead } from '../../api/queries';
import ActionButton from '../../components/ActionButton';
import Card from '../../components/Card';
import QueryState from '../../components/QueryState';

const HIDE = {
  label: 'Hide vehicle',
  title: 'Hide this vehicle?',
  danger: true,
  message: 'Others stop seeing it and its build log, whatever its owner sets. It stays in their garage.',
  reasons: ['Spam', 'Abuse'],
};
const SHOW = { label: 'Show vehicle again', title: 'Show this vehicle again?', reasons: ['Corrected by its owner'] };

function VehicleCard({ vehicle }) {
  const { id, ownerId, variant, isHidden } = vehicle;
  const buildLog = usePages(`/users/${ownerId}/vehicles/${id}/build-entries`);
  const action = (
    <ActionButton
      key={isHidden}
      {...(isHidden ? SHOW : HIDE)}
      run={(reason) => api.put(`/staff/vehicles/${id}/hiding`, { isHidden: !isHidden, reason })}
    />
  );
  return (
    <Card title={[vehicleName(vehicle), variant].filter(Boolean).join(' ')} actions={action}>
      <QueryState query={buildLog} empty={<p className="text-quiet">Nothing in its build log.</p>}>
        {(entries) =>
          entries.map((entry) => (
            <p key={entry.id} className="whitespace-pre-wrap wrap-anywhere">
              <strong className="font-semibold">{entry.title}</strong>{' '}
              {[entry.part, entry.notes].filter(Boolean).join(' · ')}
            </p>
          ))
        }
      </QueryState>
    </Card>
  );
}

/** The vehicles that a person has made public, with their build logs. */
export default function PublicVehicles({ ownerId }) {
  return (
    <QueryState query={useRead(`/staff/users/${ownerId}/vehicles`)}>
      {({ items }) => items.map((vehicle) => <VehicleCard key={vehicle.id} vehicle={vehicle} />)}
    </QueryState>
  );
}
