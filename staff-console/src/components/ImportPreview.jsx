import { formatNumber } from '@pahiya/core/money';
import Badge from './Badge';
import Notice from './Notice';
import Table from './Table';

const CHANGES = {
  added: { label: 'New', tone: 'good' },
  updated: { label: 'Changed', tone: 'due' },
  unchanged: { label: 'Unchanged', tone: 'quiet' },
  refused: { label: 'With errors', tone: 'bad' },
};

const LINE = { title: 'From', show: ({ line }) => `Line\u00a0${line}` };
const CHANGE = {
  title: 'Effect',
  show: ({ change }) => <Badge tone={CHANGES[change].tone}>{CHANGES[change].label}</Badge>,
};

export default function ImportPreview({ preview: { name, counts, rows, errors }, columns }) {
  const isCutShort = counts.added + counts.updated + counts.unchanged > rows.length || counts.refused > errors.length;
  return (
    <>
      <div className="flex flex-wrap items-center gap-2">
        <h3 className="min-w-0">{name}</h3>
        {Object.entries(CHANGES).map(
          ([change, { label, tone }]) =>
            counts[change] > 0 && (
              <Badge key={change} tone={tone}>
                {formatNumber(counts[change])} {label.toLowerCase()}
              </Badge>
            ),
        )}
      </div>
      {errors.length > 0 && (
        <Notice>
          <ul tabIndex={0} className="flex max-h-56 flex-col gap-1 overflow-y-auto">
            {errors.map(({ line, message }, index) => (
              <li key={index}>
                {line && <strong className="font-semibold">Line {line}: </strong>}
                {message}
              </li>
            ))}
          </ul>
        </Notice>
      )}
      {rows.length > 0 && (
        <div className="flex max-h-96 flex-col">
          <Table label="Preview" columns={[LINE, ...columns, CHANGE]} rows={rows} />
        </div>
      )}
      {isCutShort && (
        <p className="text-quiet">Only the first rows and errors are listed. The counts cover the whole file.</p>
      )}
    </>
  );
}
