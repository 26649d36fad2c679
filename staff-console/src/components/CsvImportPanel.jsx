import { MAKES } from '@pahiya/core/catalogue';
import { describeSheet, openSheets, SHEET_PROBLEMS } from '@pahiya/core/sheets';
import { useMutation } from '@tanstack/react-query';
import { Download, Upload } from 'lucide-react';
import { useState } from 'react';
import { api } from '../api/client';
import { countOf } from '../format';
import ActionButton from './ActionButton';
import Button from './Button';
import Card from './Card';
import Field from './Field';
import FileButton from './FileButton';
import ImportColumns from './ImportColumns';
import ImportPreview from './ImportPreview';
import Notice from './Notice';

/**
 * @typedef {object} Upload A chosen file, and what staff have said of it.
 * @property {string} name
 * @property {{ name?: string, text: string }[]} sheets
 * @property {number} sheet Which of them is wanted.
 * @property {string[]} [columns] The field at each position.
 * @property {Record<string, string>} [makes] What each unknown make should be.
 */

function post(url, { sheets, sheet, columns, makes = {} }, reason) {
  const params = { reason, columns: columns?.join(), makes: JSON.stringify(makes) };
  return api.post(url, sheets[sheet].text, { params, timeout: 0, headers: { 'Content-Type': 'text/csv' } });
}

async function openFile(file) {
  const bytes = async () => new Uint8Array(await file.arrayBuffer());
  const content = { name: file.name, size: file.size, text: () => file.text(), bytes };
  const { problem, ...opened } = await openSheets(content, () => import('@pahiya/core/workbooks'));
  if (problem) throw new Error(SHEET_PROBLEMS[problem]);
  return { ...opened, sheet: 0 };
}

function MakeQuestions({ errors, makes = {}, onChange }) {
  const suggestions = new Map(
    errors.flatMap(({ question }) => (question ? [[question.make, question.suggestion]] : [])),
  );
  return [...new Set([...Object.keys(makes), ...suggestions.keys()])].map((make) => (
    <Field
      key={make}
      className="max-w-md"
      label={`Which make is “${make}”?`}
      value={makes[make] ?? ''}
      options={{
        ...(!makes[make] && { '': 'Choose…' }),
        ...(suggestions.get(make) && { [suggestions.get(make)]: suggestions.get(make) }),
        [make]: 'A new make, spelt just so',
        ...Object.fromEntries(MAKES.toSorted().map((listed) => [listed, listed])),
      }}
      onChange={(answer) => onChange({ ...makes, [make]: answer })}
    />
  ));
}

/**
 * Previews a CSV or Excel file of a SheetFormat at `path`, and writes it only once that is confirmed. `columns` show its
 * rows, as in Table.
 */
export default function CsvImportPanel({ path, noun, format, columns, template, help }) {
  const [imported, setImported] = useState(null);
  const [checked, setChecked] = useState(null);
  const check = useMutation({
    async mutationFn(pending) {
      const upload = await pending;
      const preview = await post(`${path}/preview`, upload);
      return { upload, preview, layout: describeSheet(upload.sheets[upload.sheet].text, format) };
    },
    onMutate: () => setImported(null),
  });
  const { upload, preview, layout } = checked ?? {};
  const show = (next) => check.mutate(next, { onSuccess: setChecked });
  const changes = preview ? preview.counts.added + preview.counts.updated : 0;
  const isUnderstood = upload?.columns || layout?.columns.every(({ field, samples }) => field || !samples.length);

  function pick([file]) {
    setChecked(null);
    show(openFile(file));
  }

  function finish({ counts }) {
    setChecked(null);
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
        accept=".csv,.tsv,.txt,.xlsx,text/csv"
        busy={check.isPending}
        onPick={pick}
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
        <fieldset disabled={check.isPending} className="contents">
          {upload.sheets.length > 1 && (
            <Field
              className="max-w-md"
              label="Sheet"
              value={upload.sheet}
              options={upload.sheets.map(({ name }) => name)}
              onChange={(sheet) => show({ ...upload, sheet: Number(sheet), columns: undefined })}
            />
          )}
          <ImportColumns
            {...layout}
            chosen={upload.columns}
            onChange={(chosen) => show({ ...upload, columns: chosen })}
          />
          <MakeQuestions
            errors={preview.errors}
            makes={upload.makes}
            onChange={(makes) => show({ ...upload, makes })}
          />
          <ImportPreview preview={{ ...preview, name: upload.name }} columns={columns} />
          <div className="flex flex-wrap items-center justify-end gap-2">
            <p className="grow text-quiet">
              {changes ? 'Nothing has been saved yet.' : 'This file would change nothing.'}
            </p>
            <Button kind="plain" onClick={() => setChecked(null)}>
              Discard
            </Button>
            {changes > 0 && isUnderstood && (
              <ActionButton
                kind="primary"
                label={`Import ${countOf(changes, 'row')}`}
                action="Import"
                message={
                  preview.counts.refused > 0 &&
                  `${countOf(preview.counts.refused, 'row')} with errors will be left out.`
                }
                run={(reason) => post(path, upload, reason)}
                onDone={finish}
              />
            )}
          </div>
        </fieldset>
      )}
    </Card>
  );
}
