import { MAX_SHEET_BYTES, SHEET_PROBLEMS } from '@pahiya/core/sheets';
import { useMutation } from '@tanstack/react-query';
import { Download, Upload } from 'lucide-react';
import { useState } from 'react';
import { api } from '../api/client';
import { countOf } from '../format';
import ActionButton from './ActionButton';
import Button from './Button';
import Card from './Card';
import FileButton from './FileButton';
import ImportPreview from './ImportPreview';
import Notice from './Notice';

const post = (url, csv, params) => api.post(url, csv, { params, timeout: 0, headers: { 'Content-Type': 'text/csv' } });

async function previewFile(path, file) {
  if (file.size > MAX_SHEET_BYTES) throw new Error(SHEET_PROBLEMS.tooLarge);
  const csv = await file.text();
  return { name: file.name, csv, ...(await post(`${path}/preview`, csv)) };
}

/** Previews a CSV at `path`, and writes it only once that is confirmed. `columns` show its rows, as in Table. */
export default function CsvImportPanel({ path, noun, columns, template, help }) {
  const [imported, setImported] = useState(null);
  const check = useMutation({ mutationFn: (file) => previewFile(path, file), onMutate: () => setImported(null) });
  const preview = check.data;
  const changes = preview ? preview.counts.added + preview.counts.updated : 0;

  function finish({ counts }) {
    check.reset();
    setImported(counts);
  }

  const actions = (
    <>
      <Button
        kind="bare"
        icon={Download}
        to={`data:text/csv;charset=utf-8,${encodeURIComponent(template)}`}
        download={`${noun}-template.csv`}
      >
        Template
      </Button>
      <FileButton
        label="Choose CSV"
        icon={Upload}
        accept=".csv,.tsv,.txt,text/csv"
        busy={check.isPending}
        onPick={([file]) => check.mutate(file)}
      />
    </>
  );

  return (
    <Card title={`Import ${noun}`} actions={actions}>
      {!preview && <div className="text-quiet">{help}</div>}
      {check.error && <Notice>{check.error.message}</Notice>}
      {imported && (
        <Notice tone="good">
          Imported: {countOf(imported.added, 'row')} added, {countOf(imported.updated, 'row')} updated.
        </Notice>
      )}
      {preview && (
        <>
          <ImportPreview preview={preview} columns={columns} />
          <div className="flex flex-wrap items-center justify-end gap-2">
            <p className="grow text-quiet">
              {changes ? 'Nothing has been saved yet.' : 'This file would change nothing.'}
            </p>
            <Button kind="plain" onClick={check.reset}>
              Discard
            </Button>
            {changes > 0 && (
              <ActionButton
                kind="primary"
                label={`Import ${countOf(changes, 'row')}`}
                action="Import"
                message={
                  preview.counts.refused > 0 &&
                  `${countOf(preview.counts.refused, 'row')} with errors will be left out.`
                }
                run={(reason) => post(path, preview.csv, { reason })}
                onDone={finish}
              />
            )}
          </div>
        </>
      )}
    </Card>
  );
}
