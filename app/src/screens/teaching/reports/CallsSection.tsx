import { useTranslation } from 'react-i18next';
import { Notice, Remote, SectionHeading, Stack } from '../../../components';
import { ConcernRow } from '../../../components/reports/ConcernRow';
import { useNeedsACall } from '../../../components/reports/useNeedsACall';
import { useStack } from '../../../navigation';

const SHOWN = 4;

export function CallsSection() {
  const { t } = useTranslation(['reports', 'common']);
  const stack = useStack();
  const state = useNeedsACall();
  const count = state.data?.length ?? 0;
  const seeAll = { label: t('common:seeAll'), onPress: () => stack.navigate('NeedsACall') };
  return (
    <Stack role="group" aria-label={t('calls.title')}>
      <SectionHeading
        title={t('calls.title')}
        tone="warning"
        count={count || undefined}
        action={count > SHOWN ? seeAll : undefined}
      />
      <Remote compact state={state}>
        {(calls) =>
          calls.length ? (
            calls.slice(0, SHOWN).map((call) => <ConcernRow key={call.student.id} {...call} />)
          ) : (
            <Notice tone="success" title={t('calls.none')} message={t('calls.rule')} />
          )
        }
      </Remote>
    </Stack>
  );
}
