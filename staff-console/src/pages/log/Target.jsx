import PersonLink from '../../components/PersonLink';
import DecisionButton from '../reports/DecisionButton';
import { TARGETS } from '../reports/reportWords';
import ModLink from './ModLink';

const WITH_NOTHING_TO_SHOW = {
  catalogue: 'The catalogue',
  community: 'A community',
  fuelPrices: 'Fuel prices',
  wordList: 'The word list',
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
    <div className="flex flex-wrap items-center gap-x-3 gap-y-1">
      <div className="min-w-0 flex-1 basis-48 wrap-anywhere sm:min-w-48">
        {content && `${TARGETS[targetType]} by `}
        <PersonLink person={author} />
        {community && ` in ${community.name}`}
        {content && <p className="line-clamp-2 text-quiet">{content.text}</p>}
      </div>
      {entry.action === 'remove' && content?.status === 'removed' && <DecisionButton item={entry} action="restore" />}
    </div>
  );
}
