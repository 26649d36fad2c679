import { nameSearch } from '@pahiya/core/input';
import { workshopsOf } from '@pahiya/core/maintenance';
import { useMemo } from 'react';
import SuggestField from '../../components/fields/SuggestField';
import { useRecords } from '../../hooks/useRecords';

/** A workshop's name, with those that the owner has used before on offer. */
export default function WorkshopField(props) {
  const services = useRecords('maintenanceEvent');
  const search = useMemo(() => nameSearch(workshopsOf(services), (name) => [name]), [services]);
  return <SuggestField suggest={(text) => search(text, 4).map((value) => ({ value }))} {...props} />;
}
