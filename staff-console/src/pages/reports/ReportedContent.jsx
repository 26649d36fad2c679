import { useRead } from '../../api/queries';
import Notice from '../../components/Notice';
import SharedPhoto from './SharedPhoto';

const LATEST_PHOTOS = 12;

const profileOf = ({ displayName, handle, avatarPhotoId }, shared = []) => ({
  text: `${displayName ?? ''}\n@${handle ?? ''}`,
  photoIds: [...new Set([avatarPhotoId, ...shared.map(({ id }) => id)])].filter(Boolean),
  placeNames: [],
  reportedTexts: [],
});

export default function ReportedContent({ item }) {
  const shared = useRead(
    '/shared-photos',
    { userId: item.author.id, limit: LATEST_PHOTOS },
    { enabled: !item.content },
  );
  const { text, photoIds, placeNames, reportedTexts } = item.content ?? profileOf(item.author, shared.data?.items);
  return (
    <blockquote className="flex flex-col gap-3 rounded-sm bg-page p-4">
      <p className="text-base whitespace-pre-wrap">{text || <span className="text-quiet">No text</span>}</p>
      {reportedTexts.map((earlier) => (
        <Notice key={earlier} tone="due">
          <strong>Edited since. When reported, it said:</strong>
          <p className="text-base whitespace-pre-wrap">{earlier}</p>
        </Notice>
      ))}
      {placeNames.length > 0 && <p className="text-quiet">Places in this story: {placeNames.join(', ')}</p>}
      {photoIds.length > 0 && (
        <div className={`grid gap-2 ${photoIds.length > 1 ? 'sm:grid-cols-2' : ''}`}>
          {photoIds.map((id, index) => (
            <SharedPhoto key={id} id={id} alt={`Reported photo ${index + 1}`} />
          ))}
        </div>
      )}
    </blockquote>
  );
}
