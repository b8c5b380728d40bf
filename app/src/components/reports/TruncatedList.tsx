import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '..';

/** Renders the first `initialCount` children, and a button that reveals the rest. */
export function TruncatedList({ initialCount, children }: { initialCount: number; children: ReactNode[] }) {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(initialCount);
  return (
    <>
      {children.slice(0, visibleCount)}
      {children.length > visibleCount && (
        <Button small variant="ghost" label={t('seeAll')} onPress={() => setVisibleCount(Infinity)} />
      )}
    </>
  );
}
