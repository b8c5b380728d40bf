import { inviteMember } from '@takhti/domain';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { BottomSheet, Button, ChoiceField, EmailField, MultiChoiceField, useToast } from '..';
import { useCommandForm, useSave } from '../../hooks';
import { useBatchOptions } from '../people/useBatchOptions';

export function InviteSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation('people');
  const toast = useToast();
  const save = useSave();
  const batches = useBatchOptions();
  const form = useCommandForm({
    schema: inviteMember.payload,
    guard: false,
    defaultValues: { email: '', role: 'tutor', batchIds: [] },
    save: (values) => save('member.invite', values),
    onSaved() {
      toast.success(t('staff.invited'), { message: t('staff.invitedHint') });
      onClose();
    },
  });
  const { control } = form;
  const role = useWatch({ control, name: 'role' }) ?? 'tutor';
  return (
    <BottomSheet
      title={t('staff.invite')}
      dirty={form.formState.isDirty}
      onClose={onClose}
      footer={<Button label={t(`staff.inviteAs.${role}`)} busy={form.busy} onPress={form.submit} />}
    >
      <EmailField
        control={control}
        name="email"
        label={t('staff.email')}
        hint={t('staff.emailHint')}
        autoComplete="off"
      />
      <ChoiceField
        control={control}
        name="role"
        look="segments"
        label={t('staff.role')}
        hint={t(`staff.roleHints.${role}`)}
        options={(['tutor', 'owner'] as const).map((value) => ({ value, label: t(`roles.${value}`) }))}
      />
      {batches.length > 0 && (
        <MultiChoiceField
          control={control}
          name="batchIds"
          label={t('staff.teaches')}
          options={batches}
          optional
        />
      )}
    </BottomSheet>
  );
}
