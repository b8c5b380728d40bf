import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet, Button, useDialog, useToast } from '..';

export interface SheetProps {
  /** Whom the change is for. */
  subtitle: string;
  onClose(): void;
}

interface FormSheetProps extends SheetProps {
  title: string;
  form: { submit(): unknown; busy: boolean; formState: { isDirty: boolean } };
  /** Says what saving will do. */
  action: string;
  danger?: boolean;
  children: ReactNode;
}

/** What `useCommandForm` takes inside a sheet. */
export function useSheetEnding(done: string, { onClose }: SheetProps) {
  const toast = useToast();
  return {
    guard: false,
    onSaved() {
      onClose();
      toast.success(done);
    },
  };
}

export function FormSheet({ form, action, danger, onClose, ...sheet }: FormSheetProps) {
  const { t } = useTranslation();
  const dialog = useDialog();
  const mayDiscard = () =>
    dialog.confirm({
      title: t('leave.title'),
      tone: 'danger',
      confirmLabel: t('leave.discard'),
      cancelLabel: t('leave.stay'),
    });
  return (
    <BottomSheet
      {...sheet}
      onClose={async () => {
        if (!form.formState.isDirty || (await mayDiscard())) onClose();
      }}
      footer={
        <Button
          label={action}
          variant={danger ? 'danger' : 'primary'}
          busy={form.busy}
          onPress={form.submit}
        />
      }
    />
  );
}
