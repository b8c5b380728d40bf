import { useTranslation } from 'react-i18next';
import { Group, SectionHeading, Stack } from '../../../../components';
import { forgottenKey, ForgottenRow, useForgottenClasses } from '../../../../components/classes/ForgottenRow';
import { useStack } from '../../../../navigation';

const SHOWN = 3;

export function ForgottenSheets() {
  const { t } = useTranslation(['classes', 'common']);
  const stack = useStack();
  const forgotten = useForgottenClasses();
  if (!forgotten.length) return null;
  const seeAll = { label: t('common:seeAll'), onPress: () => stack.navigate('ForgottenSheets') };
  return (
    <Stack gap="sm">
      <SectionHeading
        title={t('forgotten.title')}
        tone="warning"
        count={forgotten.length}
        action={forgotten.length > SHOWN ? seeAll : undefined}
      />
      <Group>
        {forgotten.slice(0, SHOWN).map((item) => (
          <ForgottenRow key={forgottenKey(item)} forgotten={item} plain />
        ))}
      </Group>
    </Stack>
  );
}
