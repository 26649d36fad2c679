import { useTranslation } from 'react-i18next';
import { useCommunityForVehicle } from '../../hooks/community/useCommunities';
import ListRow from '../ListRow';
import RowCard from '../RowCard';
import CommunityMark from './CommunityMark';
import JoinButton from './JoinButton';

/** Offers a vehicle's community in one row. It shows nothing offline, once joined, or when there is none. */
export default function CommunityOffer({ vehicle }) {
  const { t } = useTranslation('community');
  const community = useCommunityForVehicle(vehicle);
  if (!community || community.myRole) return null;
  return (
    <RowCard>
      <ListRow
        leading={<CommunityMark community={community} size={40} />}
        title={community.name}
        subtitle={t('join.offer')}
        trailing={<JoinButton kind="outline" community={community} />}
      />
    </RowCard>
  );
}
