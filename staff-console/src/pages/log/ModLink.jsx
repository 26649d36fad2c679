import { useRead } from '../../api/queries';
import TextLink from '../../components/TextLink';

export default function ModLink({ id }) {
  return <TextLink to={`/catalogue/${id}`}>{useRead(`/staff/mods/${id}`).data?.name ?? 'A mod'}</TextLink>;
}
