import { assignMember, memberName, type Member } from '@takhti/domain';
import { useTranslation } from 'react-i18next';
import { BottomSheet, Button, MultiChoiceField, Text, useDialog } from '..';
import { useActor, useBook, useCommandForm, useSave, useTell } from '../../hooks';
import { useBatchOptions } from '../people/useBatchOptions';

export function MemberSheet({ member, onClose }: { member: Member; onClose: () => void }) {
  const { t } = useTranslation('people');
  const dialog = useDialog();
  const save = useSave();
  const tell = useTell();
  const batches = useBatchOptions();
  const memberId = member.id;
  const self = useActor().memberId === memberId;
  // Archived batches are not offered, and stay in the list so that saving does not take them away.
  const batchIds = [...useBook().batches.values()].flatMap(({ id, tutorIds }) =>
    tutorIds.includes(memberId) ? id : [],
  );
  const form = useCommandForm({
    schema: assignMember.payload,
    guard: false,
    defaultValues: { memberId, batchIds },
    save: (values) => save('member.assign', values),
    onSaved: onClose,
  });
  const removal = member.status === 'invited' ? 'withdraw' : 'remove';

  async function remove() {
    const sure = await dialog.confirm({
      tone: 'danger',
      title: t(`staff.${removal}.question`, { name: memberName(member) }),
      message: t(`staff.${removal}.effect`),
      confirmLabel: t(`staff.${removal}.confirm`),
    });
    if (sure && tell(await save('member.remove', { memberId })).ok) onClose();
  }

  return (
    <BottomSheet
      title={memberName(member)}
      subtitle={t(`staff.roleHints.${member.role}`)}
      dirty={form.formState.isDirty}
      onClose={onClose}
      footer={
        batches.length > 0 && <Button label={t('staff.saveBatches')} busy={form.busy} onPress={form.submit} />
      }
    >
      {batches.length ? (
        <MultiChoiceField
          control={form.control}
          name="batchIds"
          label={t('staff.teaches')}
          options={batches}
        />
      ) : (
        <Text>{t('staff.noBatchesYet')}</Text>
      )}
      {!self && (
        <Button
          small
          variant="secondary"
          tone="danger"
          icon="person-remove-outline"
          label={t(`staff.${removal}.label`)}
          onPress={remove}
        />
      )}
    </BottomSheet>
  );
}
