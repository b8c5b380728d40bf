import type { ReactNode } from 'react';
import { BottomSheet, Button, useToast } from '..';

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

export function FormSheet({ form, action, danger, ...sheet }: FormSheetProps) {
  return (
    <BottomSheet
      {...sheet}
      dirty={form.formState.isDirty}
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
