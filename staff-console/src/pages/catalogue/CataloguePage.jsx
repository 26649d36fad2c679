import { categoryName, fitText, formatPriceRange } from '@pahiya/core/mods';
import { Plus, SearchX, Sparkles, Upload } from 'lucide-react';
import { usePages } from '../../api/queries';
import Badge from '../../components/Badge';
import Button from '../../components/Button';
import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import Field from '../../components/Field';
import Page from '../../components/Page';
import QueryState from '../../components/QueryState';
import SearchField from '../../components/SearchField';
import Table from '../../components/Table';
import TextLink from '../../components/TextLink';
import useParam from '../../hooks/useParam';
import { CATEGORY_OPTIONS } from './categoryOptions';
import Thumbnail from './Thumbnail';

const STATUSES = { '': 'Any', true: 'Listed', false: 'Retired' };

const COLUMNS = [
  {
    title: 'Name',
    show: ({ id, name, imageUrls }) => (
      <div className="flex items-center gap-3">
        <Thumbnail url={imageUrls[0]} className="size-10" />
        <TextLink to={`/catalogue/${id}`}>{name}</TextLink>
      </div>
    ),
  },
  { title: 'Category', show: ({ category }) => categoryName(category) },
  {
    title: 'Fits',
    show: ({ fits: [first, ...rest] }) => `${fitText(first)}${rest.length ? ` and ${rest.length} more` : ''}`,
  },
  { title: 'Price', end: true, show: formatPriceRange },
  {
    title: 'Status',
    end: true,
    show: ({ active }) => <Badge tone={active ? 'good' : 'quiet'}>{STATUSES[active]}</Badge>,
  },
];

const ACTIONS = (
  <>
    <Button icon={Upload} to="/catalogue/import">
      Import CSV
    </Button>
    <Button kind="primary" icon={Plus} to="/catalogue/new">
      Add mod
    </Button>
  </>
);

const NO_MATCH = <EmptyState icon={SearchX} title="No mods match" message="Try fewer words, or another category." />;
const NO_MODS = (
  <EmptyState
    icon={Sparkles}
    title="The catalogue is empty"
    message="Add a mod, or import many from a spreadsheet. Until then the Mods tab asks owners to suggest parts."
  />
);

export default function CataloguePage() {
  const [q, setQ] = useParam('q');
  const [category, setCategory] = useParam('category');
  const [active, setActive] = useParam('active');

  return (
    <Page title="Catalogue" subtitle="The parts that owners find in the Mods tab." actions={ACTIONS}>
      <Card>
        <div className="grid grid-cols-2 gap-3 sm:grid-cols-4">
          <SearchField className="col-span-2" placeholder="Name, make or model" value={q} onSearch={setQ} />
          <Field
            label="Category"
            options={{ '': 'Any', ...CATEGORY_OPTIONS }}
            value={category ?? ''}
            onChange={setCategory}
          />
          <Field label="Status" options={STATUSES} value={active ?? ''} onChange={setActive} />
        </div>
        <QueryState
          query={usePages('/staff/mods', { q, category, active })}
          empty={q || category || active ? NO_MATCH : NO_MODS}
        >
          {(mods) => <Table label="Mods" columns={COLUMNS} rows={mods} />}
        </QueryState>
      </Card>
    </Page>
  );
}
