import { useState } from 'react';
import { flushSync } from 'react-dom';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Field from '../../components/Field';
import LeaveGuard from '../../components/LeaveGuard';
import Notice from '../../components/Notice';
import ReasonDialog from '../../components/ReasonDialog';
import { CATEGORY_OPTIONS } from './categoryOptions';
import { BLANK_FIT, BLANK_SELLER, draftOf, readDraft, withoutBlankRows } from './draft';
import FitFields from './FitFields';
import RowsCard from './RowsCard';
import TraitFields from './TraitFields';

const SAVING = { label: 'Save mod', title: 'Save this mod?', action: 'Save' };

/** A mod's details, fits and sellers. `save(fields)` gets them with the reason, and gives the stored mod. */
export default function ModForm({ mod, words = SAVING, reasons, save, onSaved }) {
  const [edited, setEdited] = useState(null);
  const [stage, setStage] = useState('editing');
  const [seen, setSeen] = useState(mod);
  // The form follows the stored mod only until it is edited.
  if (!edited && seen !== mod) setSeen(mod);
  const draft = edited ?? draftOf(mod);
  const errors = (stage === 'refused' && readDraft(draft).errors) || {};
  const form = { draft, errors, set: (field, value) => setEdited({ ...draft, [field]: value }) };
  const bind = (field) => ({ value: draft[field], error: errors[field], onChange: (value) => form.set(field, value) });

  function submit(event) {
    event.preventDefault();
    const tidied = withoutBlankRows(draft);
    flushSync(() => {
      setEdited(tidied);
      setStage(readDraft(tidied).errors ? 'refused' : 'asking');
    });
    event.currentTarget.querySelector('[aria-invalid=true]')?.focus();
  }

  /** Takes in the fields that someone else has changed meanwhile, and leaves what was typed in the others. */
  function showOthersEdit(error) {
    if (error.code === 'stale') {
      const theirs = draftOf(error.current);
      setSeen({ ...seen, ...error.current });
      setEdited({ ...draft, ...Object.fromEntries(Object.keys(error.current).map((name) => [name, theirs[name]])) });
    }
    throw error;
  }

  function finish(saved) {
    setEdited(null);
    setStage('saved');
    onSaved?.(saved);
  }

  return (
    <form noValidate onSubmit={submit} className="flex min-w-0 flex-col gap-4">
      <Card title="Details">
        <Field label="Name" {...bind('name')} />
        <div className="grid gap-3 sm:grid-cols-3">
          <Field label="Category" options={{ '': 'Choose', ...CATEGORY_OPTIONS }} {...bind('category')} />
          <Field label="Lowest price (₹)" inputMode="decimal" {...bind('priceMinInr')} />
          <Field label="Highest price (₹)" inputMode="decimal" placeholder="The same" {...bind('priceMaxInr')} />
        </div>
        <Field label="Description" rows={3} hint="Optional. Never call a part legal." {...bind('description')} />
        <TraitFields form={form} />
      </Card>
      <RowsCard
        form={form}
        name="fits"
        title="Fits"
        noun="vehicle"
        blank={BLANK_FIT}
        note="Leave the make or model empty to fit them all."
      >
        {(bindRow, fit) => <FitFields bind={bindRow} fit={fit} />}
      </RowsCard>
      <RowsCard
        form={form}
        name="sellerLinks"
        title="Sellers"
        noun="seller"
        blank={BLANK_SELLER}
        note="Each gets a Buy button in the app."
      >
        {(bindRow) => (
          <>
            <Field label="Seller" {...bindRow('seller')} />
            <Field label="Link" type="url" placeholder="https://" className="sm:col-span-2" {...bindRow('url')} />
          </>
        )}
      </RowsCard>
      <div className="flex flex-wrap items-center justify-end gap-2">
        {stage === 'saved' && !edited && <Notice tone="good">Saved</Notice>}
        <Button type="submit" kind="primary">
          {words.label}
        </Button>
      </div>
      {stage === 'asking' && (
        <ReasonDialog
          {...words}
          reasons={reasons}
          run={(reason) => save({ ...readDraft(draft).mod, seen, reason }).catch(showOthersEdit)}
          onClose={() => setStage('editing')}
          onDone={finish}
        />
      )}
      <LeaveGuard
        isDirty={JSON.stringify(withoutBlankRows(draft)) !== JSON.stringify(withoutBlankRows(draftOf(mod)))}
      />
    </form>
  );
}
