import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { RECORD_TYPES } from '@pahiya/core/records';
import { usePreventRemove } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { confirm } from '../../components/dialogs';
import SubmitButton from '../../components/fields/SubmitButton';
import IconButton from '../../components/IconButton';
import SectionTitle from '../../components/SectionTitle';
import Stack from '../../components/Stack';
import Tappable from '../../components/Tappable';
import { useHere } from '../../hooks/trips/usePlaces';
import useEntryForm, { useFormValues } from '../../hooks/useEntryForm';
import { useNewId, useSave } from '../../hooks/useSave';
import { makeStyles, radius, space } from '../../theme';
import NearbyPlaces from './NearbyPlaces';
import PlaceFields from './PlaceFields';

// Not a default export, which Metro would run, animation libraries and all, as soon as the live screen opens.
export function SavePlaceSheet({ tripId, onClose }) {
  const styles = useStyles();
  const { t } = useTranslation('trips');
  const { top, bottom } = useSafeAreaInsets();
  const save = useSave();
  const newId = useNewId();
  const [here, waitForFix] = useHere();
  const [picked, setPicked] = useState(null);
  const pickedAs = (name) => (name === picked?.name ? picked : null);

  const form = useEntryForm({
    initial: { category: 'restaurant', name: null, note: null },
    fields: RECORD_TYPES.savedPlace.fields,
    async onSubmit(values) {
      const spot = pickedAs(values.name) ?? (await waitForFix());
      if (!spot) return { name: t('places.noPosition') };
      const { lat, lng, placeRef } = spot;
      const ops = [{ type: 'savedPlace', id: newId(), set: { ...values, tripId, lat, lng, placeRef } }];
      if (await save(ops, { message: t('places.saved') })) onClose();
      return null;
    },
  });
  const { name, note } = useFormValues(form);
  const isTyped = Boolean(name || note);

  function pick(place) {
    setPicked(place);
    form.fill('name', place.name);
    form.fill('category', place.category);
  }

  async function close() {
    const question = { title: t('places.discard'), action: t('leave.action'), cancel: t('leave.cancel'), danger: true };
    if (!isTyped || (await confirm(question))) onClose();
  }
  usePreventRemove(true, close);

  return (
    <KeyboardAvoidingView behavior="padding" style={[StyleSheet.absoluteFill, styles.scrim]}>
      <GestureHandlerRootView role="dialog" aria-label={t('places.save')} style={styles.fill}>
        <Tappable aria-label={t('cancel')} onPress={close} style={styles.fill} />
        <BottomSheet
          accessible={false}
          topInset={top}
          enableContentPanningGesture={false}
          enablePanDownToClose={!isTyped}
          onClose={onClose}
          backgroundStyle={styles.sheet}
          handleIndicatorStyle={styles.handle}
        >
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <Stack gap="sm" style={[styles.content, { paddingBottom: space.lg + bottom }]}>
              <View>
                <SectionTitle title={t('places.save')}>
                  <IconButton icon={X} label={t('close')} onPress={close} />
                </SectionTitle>
                <NearbyPlaces position={here} pickedRef={pickedAs(name)?.placeRef} onPick={pick} />
              </View>
              <PlaceFields form={form} />
              <Stack gap="sm" style={styles.action}>
                <SubmitButton form={form} label={t('save')} />
              </Stack>
            </Stack>
          </BottomSheetScrollView>
        </BottomSheet>
      </GestureHandlerRootView>
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles((colors) => ({
  scrim: { backgroundColor: colors.scrim },
  fill: { flex: 1 },
  sheet: { borderRadius: radius.lg, backgroundColor: colors.page },
  handle: { backgroundColor: colors.fieldBorder },
  content: { paddingHorizontal: space.lg },
  action: { paddingTop: space.sm },
}));
