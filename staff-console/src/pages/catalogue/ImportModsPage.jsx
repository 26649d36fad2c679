import { categoryName, fitText, formatPriceRange, MOD_CATEGORIES, modSheetTemplate } from '@pahiya/core/mods';
import Button from '../../components/Button';
import Card from '../../components/Card';
import CsvImportPanel from '../../components/CsvImportPanel';
import Page from '../../components/Page';
import Table from '../../components/Table';

const PREVIEW = [
  { title: 'Name', show: ({ name, active }) => (active ? name : `${name} (retired)`) },
  { title: 'Category', show: ({ category }) => categoryName(category) },
  { title: 'Fits', show: ({ fits }) => fits.map(fitText).join('; ') },
  { title: 'Sellers', show: ({ sellerLinks }) => sellerLinks.map(({ seller }) => seller).join('; ') || 'None' },
  { title: 'Price', end: true, show: formatPriceRange },
];

const FORMAT = Object.entries({
  Name: 'A row with the name of an existing mod updates it.',
  Category: `${MOD_CATEGORIES.map(categoryName).join(', ')}.`,
  'Lowest price': 'In rupees, such as 900 or ₹1,200.',
  'Highest price': 'Leave the cell empty for a single price.',
  Fits: 'Type / make / model, with semicolons between: Bike; Car / Tata; Car / Maruti Suzuki / Swift',
  'Sellers (optional)': 'A name and an https link, with semicolons between sellers.',
  'Description (optional)': 'Up to 1,000 characters.',
  'Listed (optional)': 'Yes, or no to retire the mod.',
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
        columns={PREVIEW}
        template={modSheetTemplate()}
        help="Save your sheet as CSV and choose it. You'll see what would change before anything is saved."
      />
      <Card title="The columns">
        <Table label="The columns" columns={FORMAT_COLUMNS} rows={FORMAT} />
      </Card>
    </Page>
  );
}
