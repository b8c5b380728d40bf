import { Button, Field, Input, Row, Stack } from '@takhti/app/src/components';
import { newId } from '@takhti/app/src/services/newId';
import type { SignInProps } from '@takhti/app/src/services/types';
import { emailField } from '@takhti/domain';
import { useState } from 'react';
import { TEST_LOGINS, testTokenFor } from '../testLogins';

/** Stands where Google's button does. */
export function TestSignIn({ busy, onToken }: SignInProps) {
  const [typed, setTyped] = useState('');
  const [error, setError] = useState<string>();

  function signInAs(address: string) {
    const { data: email } = emailField.safeParse(address);
    setError(email ? undefined : 'Type an email address, such as asha@example.com.');
    if (email) onToken(testTokenFor(email));
  }

  const lesser = { variant: 'secondary', small: true, disabled: busy } as const;
  return (
    <Stack>
      <Button label="Sign in as the owner" busy={busy} onPress={() => signInAs(TEST_LOGINS.owner.email)} />
      <Row>
        <Button {...lesser} grow label="Tutor" onPress={() => signInAs(TEST_LOGINS.tutor.email)} />
        <Button
          {...lesser}
          grow
          label="New user"
          onPress={() => signInAs(`asha.rao+${newId().slice(0, 6)}@example.com`)}
        />
      </Row>
      <Field label="Any email address" hint="Test logins stand in for Google." error={error}>
        <Input
          aria-label="Any email address"
          inputMode="email"
          autoCapitalize="none"
          invalid={!!error}
          value={typed}
          onChangeText={setTyped}
          onSubmitEditing={() => signInAs(typed)}
          trailing={<Button {...lesser} variant="ghost" label="Go" onPress={() => signInAs(typed)} />}
        />
      </Field>
    </Stack>
  );
}
