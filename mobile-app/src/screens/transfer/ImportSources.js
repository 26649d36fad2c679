import Archive from 'lucide-react-native/icons/archive';
import FileUp from 'lucide-react-native/icons/file-up';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import SheetIcon from 'lucide-react-native/icons/sheet';
import Signpost from 'lucide-react-native/icons/signpost';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import ListRow from '../../components/ListRow';
import RowCard from '../../components/RowCard';
import Screen from '../../components/Screen';
import Sheet from '../../components/Sheet';
import Text from '../../components/Text';
import TextField from '../../components/fields/TextField';

const SOURCES = Object.entries({ spreadsheet: SheetIcon, fastag: Signpost, apps: Smartphone, pahiya: Archive });

// Not a form, since a form keeps a draft and messages are never stored.
function PasteSheet({ onRead, onClose }) {
  const { t } = useTranslation('transfer');
  const [text, setText] = useState('');
  return (
    <Sheet title={t('import.paste.title')} onClose={onClose}>
      <TextField
        multiline
        autoFocus
        rows={7}
        autoCorrect={false}
        spellCheck={false}
        autoComplete="off"
        label={t('import.paste.label')}
        hint={t('import.paste.private')}
        value={text}
        onChange={setText}
      />
      <Button label={t('import.paste.read')} disabled={!text.trim()} onPress={() => void onRead(text)} />
    </Sheet>
  );
}

/** What can be imported, under the problem with the last file if it had one. */
export default function ImportSources({ importing: { source, logbook, chooseFile, openMessages } }) {
  const { t } = useTranslation('transfer');
  const [isPasting, setPasting] = useState(false);
  const footer = (
    <>
      <Button
        kind="outline"
        icon={MessageSquareText}
        label={t('import.paste.title')}
        onPress={() => setPasting(true)}
      />
      {/* Older browsers never tell of a picker that was closed, so the button does not wait for it. */}
      <Button icon={FileUp} label={t('import.choose')} onPress={() => void chooseFile()} />
    </>
  );
  return (
    <Screen title={t('import.title')} footer={footer}>
      {logbook?.problem ? (
        <Banner tone="bad" title={source.name} message={t(`import.problems.${logbook.problem}`)} />
      ) : (
        <Text color="quiet">{t('import.about')}</Text>
      )}
      {/* With nothing else to focus, a keyboard could not scroll this screen. */}
      <RowCard tabIndex={0}>
        {SOURCES.map(([name, icon]) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`import.sources.${name}.title`)}
            subtitle={t(`import.sources.${name}.about`)}
          />
        ))}
      </RowCard>
      <Text variant="small" color="quiet">
        {t('import.promise')}
      </Text>
      {isPasting && <PasteSheet onRead={openMessages} onClose={() => setPasting(false)} />}
    </Screen>
  );
}
