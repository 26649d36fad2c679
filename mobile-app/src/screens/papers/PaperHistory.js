import { useTranslation } from 'react-i18next';
import RowCard from '../../components/RowCard';
import SectionTitle from '../../components/SectionTitle';
import PaperRow from './PaperRow';

export default function PaperHistory({ papers }) {
  const { t } = useTranslation('papers');
  if (!papers.length) return null;
  return (
    <>
      <SectionTitle title={t('history')} />
      <RowCard>
        {papers.map((paper) => (
          <PaperRow key={paper.id} paper={paper} />
        ))}
      </RowCard>
    </>
  );
}
