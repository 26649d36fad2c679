import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import ListRow from '../../components/ListRow';
import RowCard from '../../components/RowCard';
import SectionTitle from '../../components/SectionTitle';
import useFormat from '../../hooks/useFormat';
import { counted } from './counted';

const FIRST_SHOWN = 5;
const MORE_SHOWN = 50;

export default function SkippedRows({ rows }) {
  const { t } = useTranslation('transfer');
  const format = useFormat();
  const [shown, setShown] = useState(FIRST_SHOWN);
  return (
    <>
      <SectionTitle title={t('import.skipped', counted(rows.length))} />
      <RowCard>
        {rows.slice(0, shown).map(({ line, reason, value, text }, index) => (
          <ListRow
            key={index}
            title={t(`import.reasons.${reason}`, { value })}
            subtitle={t('import.line', { line, text: text ?? format.fullDate(value) })}
          />
        ))}
      </RowCard>
      {rows.length > shown && (
        <Button small kind="plain" label={t('import.showMore')} onPress={() => setShown(shown + MORE_SHOWN)} />
      )}
    </>
  );
}
