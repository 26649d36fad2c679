import { kindsFor, rowsLike } from '@pahiya/core/logbooks';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import Chip from '../../components/Chip';
import Row from '../../components/Row';
import RowCard from '../../components/RowCard';
import Sheet from '../../components/Sheet';
import Text from '../../components/Text';
import SwitchRow from '../../components/fields/SwitchRow';
import useImportWords from '../../hooks/transfer/useImportWords';
import { counted } from '../../libs/transfer/counted';

/** Changes the kind of one row, or of all like it. `onChoose(rows, choice)` is as for `withChoice`. */
export default function KindSheet({ row, rows, onChoose, onClose }) {
  const { t } = useTranslation('transfer');
  const { kindName } = useImportWords();
  const alike = useMemo(() => rowsLike(rows, row), [rows, row]);
  const [isForAll, setForAll] = useState(false);

  function finish(choice) {
    onChoose(isForAll ? alike : [row], choice);
    onClose();
  }

  return (
    <Sheet title={t('import.whatFor')} onClose={onClose}>
      <Text color="quiet" numberOfLines={4}>
        {t('import.line', { line: row.source.line, text: row.source.cells.filter(Boolean).join(' · ') })}
      </Text>
      {alike.length > 1 && (
        <RowCard>
          <SwitchRow label={t('import.allLikeIt', counted(alike.length))} value={isForAll} onChange={setForAll} />
        </RowCard>
      )}
      <Row wrap role="radiogroup" aria-label={t('import.whatFor')}>
        {kindsFor(row).map((kind) => (
          <Chip
            key={kind}
            role="radio"
            aria-checked={kind === row.kind}
            selected={kind === row.kind}
            label={kindName(kind)}
            onPress={() => finish({ kind })}
          />
        ))}
      </Row>
      <Button kind="plain" label={t('import.meanings.ignore')} onPress={() => finish({ isTicked: false })} />
    </Sheet>
  );
}
