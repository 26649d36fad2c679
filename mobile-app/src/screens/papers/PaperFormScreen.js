import { day } from '@pahiya/core/fields';
import { paperOps } from '@pahiya/core/papers';
import { RECORD_TYPES } from '@pahiya/core/records';
import { isPaper } from '@pahiya/core/reminders';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import FormScreen from '../../components/FormScreen';
import GoneScreen from '../../components/GoneScreen';
import DateField from '../../components/fields/DateField';
import FormField from '../../components/fields/FormField';
import { usePapers } from '../../hooks/papers/usePapers';
import useAskForNotifications from '../../hooks/service/useAskForNotifications';
import useEntryForm from '../../hooks/useEntryForm';
import { useRecord } from '../../hooks/useRecords';
import { useFormSave, useNewId } from '../../hooks/useSave';
import SubjectCard from '../service/SubjectCard';
import DetailFields from './DetailFields';

function PaperForm({ navigation, given, vehicle }) {
  const { t } = useTranslation('papers');
  const save = useFormSave();
  const newId = useNewId();
  const askForNotifications = useAskForNotifications();
  const [paper] = useState(() => ({ id: newId(), ...given }));
  const { id, type, title, validUntil, number, issuer, helpline } = paper;
  const isNew = !given.id;
  const needsName = type === 'otherPaper';

  const form = useEntryForm({
    namespace: 'papers',
    initial: { title, validUntil, number, issuer, helpline },
    fields: { ...RECORD_TYPES.paper.fields, validUntil: day.nullable() },
    check: (values) => ({ title: needsName && !values.title && t('problems.required') }),
    async onSubmit(values) {
      if (!(await save(paperOps(paper, values, { vehicle, newId })))) return;
      if (isNew) navigation.replace('Paper', { id });
      else navigation.goBack();
      if (values.validUntil) askForNotifications();
    },
  });

  return (
    <FormScreen
      form={form}
      title={t(isNew ? 'form.add' : 'form.edit')}
      submitLabel={t(isNew ? 'form.saveNew' : 'form.save')}
    >
      <SubjectCard type={type} vehicle={vehicle} />
      {needsName && (
        <FormField
          form={form}
          name="title"
          required
          autoFocus={isNew}
          label={t('fields.title')}
          placeholder={t('fields.titleExample')}
        />
      )}
      <FormField
        form={form}
        name="validUntil"
        as={DateField}
        clearable
        label={t('service:fields.validUntil')}
        hint={t('fields.dateHint')}
      />
      <DetailFields form={form} type={type} />
    </FormScreen>
  );
}

/** Edits the paper `id`, or adds one of a `type` to `vehicleId`. */
export default function PaperFormScreen({ navigation, route }) {
  const { id, type, vehicleId } = route.params ?? {};
  const papers = usePapers();
  const given = id
    ? papers.find((paper) => paper.id === id)
    : { type, vehicleId: type === 'licence' ? null : vehicleId };
  const vehicle = useRecord('vehicle', given?.vehicleId);
  if (!isPaper(given?.type) || !(vehicle || given.type === 'licence')) return <GoneScreen />;
  return <PaperForm key={id} navigation={navigation} given={given} vehicle={vehicle} />;
}
