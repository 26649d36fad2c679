import {
  categoryName,
  fitText,
  formatPriceRange,
  hasRtoCaution,
  isEnginePart,
  MOD_CATEGORIES,
} from '@pahiya/core/mods';
import { MOD_SHEET, modSheetTemplate } from '@pahiya/core/modSheets';
import Button from '../../components/Button';
import Card from '../../components/Card';
import CsvImportPanel from '../../components/CsvImportPanel';
import Page from '../../components/Page';
import Table from '../../components/Table';

/** A column that shows a changed value under the one that it replaces. */
const withOldValue = ({ show, ...column }) => ({
  ...column,
  show: (row) => (
    <>
      {row.previous && show(row.previous) !== show(row) && <del className="block text-quiet">{show(row.previous)}</del>}
      {show(row)}
    </>
  ),
});

const PREVIEW = [
  { title: 'Name', show: ({ name, active }) => (active ? name : `${name} (retired)`) },
  {
    title: 'Category',
    show: (mod) =>
      [categoryName(mod.category), hasRtoCaution(mod) && 'RTO caution', isEnginePart(mod) && 'Needs an engine']
        .filter(Boolean)
        .join(' · '),
  },
  { title: 'Fits', show: ({ fits }) => fits.map(fitText).join('; ') },
  {
    title: 'Sellers',
    show: ({ sellerLinks }) => sellerLinks.map(({ seller, url }) => `${seller} ${url}`).join('; ') || 'None',
  },
  { title: 'Description', show: ({ description }) => description },
  { title: 'Price', end: true, show: formatPriceRange },
].map(withOldValue);

const FORMAT = Object.entries({
  Name: 'A row with the name of an existing mod updates it, and its blank cells change nothing.',
  Category: `${MOD_CATEGORIES.map(categoryName).join(', ')}.`,
  'Lowest price': 'In rupees, such as 900 or ₹1,200.',
  'Highest price': 'Leave the cell empty for a single price.',
  Fits: 'Type / make / model, with semicolons between: Bike; Car / Tata; Car / Maruti Suzuki / Swift',
  'Sellers (optional)': 'A name and an https link, with semicolons between sellers.',
  'Description (optional)': 'Up to 1,000 characters.',
  'Listed (optional)': 'Yes, or no to retire the mod.',
  'RTO caution, Needs engine (optional)': 'Yes or no. Until you say, each is judged from the name and category.',
});

const FORMAT_COLUMNS = [
  { title: 'Column', show: ([name]) => <strong className="font-semibold">{name}</strong> },
  { title: 'Holds', show: ([, holds]) => holds },
];

export default function ImportModsPage() {
  return (
    <Page
      title="Import from a spreadsheet"
      actions={
        <Button kind="plain" to="/catalogue">
          Back to the catalogue
        </Button>
      }
    >
      <CsvImportPanel
        path="/staff/mods/import"
        noun="mods"
        format={MOD_SHEET}
        columns={PREVIEW}
        template={modSheetTemplate()}
        help="Choose a CSV or Excel file. You'll see what would change before anything is saved."
      />
      <Card title="The columns">
        <Table label="The columns" columns={FORMAT_COLUMNS} rows={FORMAT} />
      </Card>
    </Page>
  );
}
