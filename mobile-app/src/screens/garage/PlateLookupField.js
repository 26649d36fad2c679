import { formatPlate, hasUnknownStateCode, readPlate } from '@pahiya/core/vehicles';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Row from '../../components/Row';
import { confirm } from '../../components/dialogs';
import FieldFrame from '../../components/fields/FieldFrame';
import TextField from '../../components/fields/TextField';
import { TYPE } from '../../theme';

const WORD_LISTS = { type: 'vehicleTypes', fuelType: 'fuelTypes' };

function Found({ lookup: { differing, takeDiffering } }) {
  const { t } = useTranslation('garage');
  if (!differing.length) return <Banner tone="good" title={t('lookup.found')} message={t('lookup.check')} />;
  const details = differing.map(({ name, value }) => (WORD_LISTS[name] ? t(`${WORD_LISTS[name]}.${value}`) : value));
  return (
    <Banner tone="link" title={t('lookup.found')} message={t('lookup.differs', { details: details.join(' · ') })}>
      <Button small kind="outline" label={t('lookup.take')} onPress={takeDiffering} />
    </Banner>
  );
}

/** The plate, with "Look up" beside it and the outcome of `lookup` (from usePlateLookup) below. */
export default function PlateLookupField({ lookup, value, error, onChange, ...input }) {
  const { t } = useTranslation('garage');
  const [hasAsked, setAsked] = useState(false);
  const plate = readPlate(value ?? '');
  const problem = error ?? (hasAsked && plate.problem && t('problems.plate'));

  function type(text) {
    setAsked(false);
    lookup.reset();
    onChange(text);
  }

  async function lookUp() {
    setAsked(true);
    if (!plate.value || lookup.isPending) return;
    Keyboard.dismiss();
    const code = plate.value.slice(0, 2);
    const doubt = {
      title: t('lookup.doubt.title', { code }),
      message: t('lookup.doubt.message'),
      action: t('lookup.doubt.action'),
    };
    if (!hasUnknownStateCode(plate.value) || (await confirm(doubt))) lookup.mutate(plate.value);
  }

  return (
    <>
      <FieldFrame label={t('fields.plate')} hint={!value && t('lookup.hint')} error={problem}>
        <Row align="stretch">
          <TextField
            unlabelled
            grow
            label={t('fields.plate')}
            value={value}
            onChange={type}
            onSubmitEditing={lookUp}
            autoCapitalize="characters"
            autoCorrect={false}
            enterKeyHint="search"
            style={styles.plate}
            {...input}
          />
          <Button kind="outline" icon={Search} label={t('lookup.action')} busy={lookup.isPending} onPress={lookUp} />
        </Row>
      </FieldFrame>
      {Boolean(problem && plate.suggestion) && (
        <Button
          small
          kind="outline"
          label={t('lookup.use', { plate: formatPlate(plate.suggestion) })}
          onPress={() => type(formatPlate(plate.suggestion))}
        />
      )}
      {lookup.data && <Found lookup={lookup} />}
      {lookup.error && (
        <Banner title={t('lookup.failed')} message={t(`lookup.causes.${lookup.error.code}`, { defaultValue: '' })} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ plate: { ...TYPE.name, lineHeight: undefined, letterSpacing: 0.5 } });
