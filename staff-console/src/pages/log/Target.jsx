import PersonLink from '../../components/PersonLink';
import DecisionButton from '../reports/DecisionButton';
import { TARGETS } from '../reports/reportWords';
import ModLink from './ModLink';

const WITH_NOTHING_TO_SHOW = {
  catalogue: 'The catalogue',
  fuelPrices: 'Fuel prices',
  user: 'A deleted account',
  post: 'A deleted post',
  comment: 'A deleted comment',
};

/** What a logged action was about, as it stands now. Something that was removed can be restored from here. */
export default function Target({ entry }) {
  const { targetType, targetId, author, community, content } = entry;
  if (targetType === 'mod') return <ModLink id={targetId} />;
  if (!author) return WITH_NOTHING_TO_SHOW[targetType] ?? community?.name;
  return (
    <div className="flex items-center justify-between gap-3 max-sm:flex-wrap">
      <div className="min-w-0 wrap-anywhere">
        {content && `${TARGETS[targetType]} by `}
        <PersonLink person={author} />
        {community && ` in ${community.name}`}
        {content && <p className="line-clamp-2 text-quiet">{content.text}</p>}
      </div>
      {entry.action === 'remove' && content?.status === 'removed' && <DecisionButton item={entry} action="restore" />}
    </div>
  );
}
