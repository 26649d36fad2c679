import Archive from 'lucide-react-native/icons/archive';
import Sheet from 'lucide-react-native/icons/sheet';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner';
import ListRow from '../../components/ListRow';
import RowCard from '../../components/RowCard';
import Text from '../../components/Text';

const SOURCES = Object.entries({ apps: Smartphone, spreadsheet: Sheet, pahiya: Archive });

/** What can be imported, under the `problem` with the last file if it had one. */
export default function ImportSources({ fileName, problem }) {
  const { t } = useTranslation('transfer');
  return (
    <>
      {problem ? (
        <Banner tone="bad" title={fileName} message={t(`import.problems.${problem}`)} />
      ) : (
        <Text color="quiet">{t('import.about')}</Text>
      )}
      <RowCard>
        {SOURCES.map(([source, icon]) => (
          <ListRow
            key={source}
            icon={icon}
            title={t(`import.sources.${source}.title`)}
            subtitle={t(`import.sources.${source}.about`)}
          />
        ))}
      </RowCard>
      <Text variant="small" color="quiet">
        {t('import.promise')}
      </Text>
    </>
  );
}
