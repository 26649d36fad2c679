import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import ListRow from '../../components/ListRow';
import RowCard from '../../components/RowCard';

/** What is being imported, with the way to something else. */
export default function ImportFile({ importing: { source, logbook, chooseFile, startAgain } }) {
  const { t } = useTranslation('transfer');
  const format = t(`import.formats.${logbook.format}`);
  return (
    <RowCard>
      <ListRow
        icon={source.messages ? MessageSquareText : FileSpreadsheet}
        title={source.name ?? format}
        subtitle={source.name && format}
        trailing={
          <Button
            kind="link"
            label={t('import.change')}
            aria-label={t(source.messages ? 'import.change' : 'import.another')}
            onPress={source.messages ? startAgain : () => void chooseFile()}
          />
        }
      />
    </RowCard>
  );
}
