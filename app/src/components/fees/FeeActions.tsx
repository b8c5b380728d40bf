import { useTransition } from 'react';
import { useTranslation } from 'react-i18next';
import { Shortcuts, useToast } from '..';
import { useSaveOrTell } from '../../hooks';
import { useStack } from '../../navigation';
import { useRemind } from '../messages/useRemind';

export function FeeActions() {
  const { t } = useTranslation('fees');
  const stack = useStack();
  const toast = useToast();
  const save = useSaveOrTell();
  const remind = useRemind();
  const [busy, run] = useTransition();
  const generate = () =>
    run(async () => {
      if ((await save('dues.generate', {})).ok) toast.success(t('generate.done'));
    });
  return (
    <Shortcuts
      items={[
        {
          icon: 'receipt',
          tone: 'success',
          label: t('register.title'),
          onPress: () => stack.navigate('Receipts'),
        },
        { icon: 'notifications', tone: 'warning', label: t('remindNow'), onPress: () => remind() },
        {
          icon: 'pricetags',
          tone: 'success',
          label: t('plans.title'),
          onPress: () => stack.navigate('FeePlans'),
        },
        { icon: 'refresh', tone: 'info', label: t('generate.action'), busy, onPress: generate },
      ]}
    />
  );
}
