import { recentFrom, type Book, type Id, type Test } from '@takhti/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Remote, Screen } from '..';
import { useBook, useHistory, useToday } from '../../hooks';

/** A recent test is on the phone with its students. This stands in for a screen while an older one is fetched. */
export function TestGate({
  testId,
  children,
}: {
  testId: Id;
  children: (test: Test, book: Book) => ReactNode;
}) {
  const { t } = useTranslation(['people', 'common']);
  const held = useBook().tests.get(testId);
  const recent = recentFrom(useToday());
  const history = useHistory(held && held.date >= recent ? null : { of: 'test', testId });
  const test = history.book.tests.get(testId);
  if (test) return children(test, history.book);
  return (
    <Screen title={t('common:menu.Tests')}>
      <Remote state={history}>
        {() => (
          <EmptyState
            icon="ribbon-outline"
            tone="neutral"
            title={t('tests.gone')}
            message={t('tests.goneHint')}
          />
        )}
      </Remote>
    </Screen>
  );
}
