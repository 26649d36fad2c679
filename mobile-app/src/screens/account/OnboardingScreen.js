import { profileSchema, suggestHandle } from '@pahiya/core/accounts';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import Logo from '../../components/Logo';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import LanguageChips from '../../components/account/LanguageChips';
import LegalLinks from '../../components/account/LegalLinks';
import FormField from '../../components/fields/FormField';
import SubmitButton from '../../components/fields/SubmitButton';
import SwitchField from '../../components/fields/SwitchField';
import useIsInvited from '../../hooks/sharing/useIsInvited';
import { useUser } from '../../hooks/useAccount';
import useEntryForm from '../../hooks/useEntryForm';
import { useUpdateProfile } from '../../hooks/useProfile';
import useSignOut from '../../hooks/useSignOut';
import { openAfterGate } from '../../navigation/firstStop';
import NameFields from './NameFields';
import PlaceFields from './PlaceFields';

export default function OnboardingScreen() {
  const { t } = useTranslation('garage');
  const { id, displayName, handle, city, state } = useUser();
  const updateProfile = useUpdateProfile();
  const signOut = useSignOut();
  const isInvited = useIsInvited();
  const next = useRef(null);

  const form = useEntryForm({
    initial: { displayName, handle: handle ?? suggestHandle('', id), city, state, acceptTerms: false },
    fields: profileSchema.shape,
    check: ({ acceptTerms }) => ({ acceptTerms: !acceptTerms && t('onboarding.termsNeeded') }),
    async onSubmit(values) {
      openAfterGate(next.current);
      await updateProfile(values);
    },
  });

  function finish(screen) {
    next.current = screen;
    form.submit();
  }

  return (
    <Screen
      title={t('onboarding.title')}
      leading={<Logo />}
      actions={<Button kind="link" label={t('signOut.action')} onPress={signOut} />}
      footer={
        isInvited ? (
          <SubmitButton form={form} label={t('sharing:join.next')} />
        ) : (
          <>
            <SubmitButton form={form} label={t('onboarding.addVehicle')} onPress={() => finish('VehicleForm')} />
            <Button kind="link" label={t('onboarding.skip')} onPress={() => finish(null)} />
          </>
        )
      }
    >
      <Row>
        <LanguageChips />
      </Row>
      <NameFields
        form={form}
        autoFocus
        onChange={(name) => form.isTyped('handle') || form.fill('handle', suggestHandle(name, id))}
      />
      <PlaceFields form={form} />
      <FormField
        form={form}
        name="acceptTerms"
        as={SwitchField}
        label={t('onboarding.terms')}
        hint={t('onboarding.termsHint')}
      />
      <LegalLinks />
    </Screen>
  );
}
