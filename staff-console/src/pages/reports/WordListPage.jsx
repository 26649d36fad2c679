import { useState } from 'react';
import { api } from '../../api/client';
import { useRead } from '../../api/queries';
import ActionButton from '../../components/ActionButton';
import Card from '../../components/Card';
import Field from '../../components/Field';
import LeaveGuard from '../../components/LeaveGuard';
import Page from '../../components/Page';
import QueryState from '../../components/QueryState';
import { countOf } from '../../format';

const PATH = '/staff/word-list';

const wordsIn = (text) =>
  text
    .split(/[\n,]/)
    .map((word) => word.trim())
    .filter(Boolean);

const without = (words, others) => words.filter((word) => !others.includes(word));

/** It sends what was added and taken out, so two staff who edit at once both get their way. */
function WordListForm({ words }) {
  const [edit, setEdit] = useState(null);
  const before = edit?.before ?? words;
  const text = edit?.text ?? words.join('\n');
  const changes = { add: without(wordsIn(text), before), remove: without(before, wordsIn(text)) };
  return (
    <Card title={countOf(words.length, 'word')}>
      <Field
        label="Words and phrases"
        rows={14}
        hint="One on each line. Whole words match, whatever their case; add other spellings yourself."
        value={text}
        onChange={(typed) => setEdit({ before, text: typed })}
      />
      <div className="flex justify-end">
        <ActionButton
          kind="primary"
          label="Save list"
          reasons={['Abuse', 'Scam', 'Holds too much']}
          run={(reason) => api.patch(PATH, { ...changes, reason })}
          onDone={() => setEdit(null)}
        />
      </div>
      <LeaveGuard isDirty={changes.add.length + changes.remove.length > 0} />
    </Card>
  );
}

export default function WordListPage() {
  return (
    <Page
      title="Word list"
      subtitle="A new post or comment with one of these waits in Reports, hidden, until it is reviewed."
    >
      <QueryState query={useRead(PATH)}>{({ words }) => <WordListForm words={words} />}</QueryState>
    </Page>
  );
}
