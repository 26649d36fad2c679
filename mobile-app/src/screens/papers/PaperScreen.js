import { isSameDocument, paperDeletionOps } from '@pahiya/core/papers';
import { isOwnedBy } from '@pahiya/core/records';
import { vehicleName } from '@pahiya/core/vehicles';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Hash from 'lucide-react-native/icons/hash';
import Landmark from 'lucide-react-native/icons/landmark';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import GoneScreen from '../../components/GoneScreen';
import IconButton from '../../components/IconButton';
import ListRow from '../../components/ListRow';
import RowCard from '../../components/RowCard';
import Screen from '../../components/Screen';
import SectionTitle from '../../components/SectionTitle';
import { confirm, showMenu } from '../../components/dialogs';
import { usePapers } from '../../hooks/papers/usePapers';
import usePaperWords from '../../hooks/papers/usePaperWords';
import useAddToCalendar from '../../hooks/service/useAddToCalendar';
import { useUser } from '../../hooks/useAccount';
import { useRecord } from '../../hooks/useRecords';
import { useSave } from '../../hooks/useSave';
import { iconOf } from '../service/looks';
import AddCopyButtons from './AddCopyButtons';
import CopyRow from './CopyRow';
import HelplineRow from './HelplineRow';
import PaperHistory from './PaperHistory';
import ValidityBadge from './ValidityBadge';

function PaperPage({ navigation, paper, history, isJustRenewed }) {
  const { t } = useTranslation('papers');
  const save = useSave();
  const user = useUser();
  const words = usePaperWords();
  const { id, type, number, issuer, helpline, reminder, copies, isPast } = paper;
  const vehicle = useRecord('vehicle', paper.vehicleId);
  const addToCalendar = useAddToCalendar({ ...reminder, type, vehicle });
  const name = words.name(paper);
  const mayErase = copies.every((copy) => isOwnedBy(copy, user.id));
  const edit = () => navigation.navigate('PaperForm', { id });

  async function erase() {
    const question = { title: t('erase.title'), message: t('erase.message'), action: t('delete'), danger: true };
    if (copies.length && !(await confirm(question))) return;
    if (await save(paperDeletionOps(paper), { message: t('erase.done'), undoable: true })) navigation.goBack();
  }

  const openMenu = () =>
    showMenu(name, [
      !isPast && addToCalendar,
      mayErase && { label: t('delete'), icon: Trash, danger: true, run: erase },
    ]);

  return (
    <Screen
      title={name}
      actions={
        <>
          <IconButton icon={Pencil} label={t('form.edit')} onPress={edit} />
          <IconButton icon={EllipsisVertical} label={t('more')} onPress={openMenu} />
        </>
      }
      footer={
        Boolean(paper.validUntil && !isPast && !vehicle?.soldOn) && (
          <Button
            kind="outline"
            label={t('service:actions.renewed')}
            onPress={() => navigation.navigate('RenewalForm', { id: reminder.id })}
          />
        )
      }
    >
      <RowCard>
        <ListRow
          icon={iconOf(type)}
          title={words.validity(paper)}
          subtitle={vehicle ? vehicleName(vehicle) : t('service:papers.about.licence')}
          trailing={<ValidityBadge paper={paper} />}
        />
        {Boolean(number) && <ListRow icon={Hash} title={number} subtitle={t('fields.number', { context: type })} />}
        {Boolean(issuer) && <ListRow icon={Landmark} title={issuer} subtitle={t('fields.issuer', { context: type })} />}
        {Boolean(helpline) && <HelplineRow title={t('callHelpline')} helpline={helpline} />}
        {!(number || issuer || helpline) && (
          <ListRow icon={Pencil} tone="quiet" title={t('addDetails')} onPress={edit} />
        )}
      </RowCard>

      <SectionTitle title={t('copies')} />
      {copies.length > 0 && (
        <RowCard>
          {copies.map((copy) => (
            <CopyRow key={copy.id} paper={paper} copy={copy} />
          ))}
        </RowCard>
      )}
      {!copies.length && isJustRenewed && (
        <Banner tone="link" title={t('renewed.title')} message={t('renewed.message')} />
      )}
      <AddCopyButtons paper={paper} />
      <PaperHistory papers={history} />
    </Screen>
  );
}

/** The paper `id`. After a renewal, `renewedId` names the old one, which shows again if that is undone. */
export default function PaperScreen({ navigation, route }) {
  const papers = usePapers();
  const { id, renewedId } = route.params;
  const paper = papers.find((one) => one.id === id) ?? papers.find((one) => one.id === renewedId);
  if (!paper) return <GoneScreen />;
  const history = paper.isPast ? [] : papers.filter((one) => one.isPast && isSameDocument(one, paper));
  const isJustRenewed = Boolean(renewedId) && paper.id === id;
  return <PaperPage key={paper.id} {...{ navigation, paper, history, isJustRenewed }} />;
}
