import {
  BottomSheet,
  Button,
  Field,
  MomentInput,
  Row,
  SwitchRow,
  useToast,
} from '@takhti/app/src/components';
import { useServices } from '@takhti/app/src/services/ServicesProvider';
import { clockTimeOf, dayField, dayOf, instantOf } from '@takhti/domain';
import { useState } from 'react';
import type { Controls } from '../controls';
import { changeControls, useControls } from './controlsStore';

const offsetTo = (day: string, time: string) => instantOf(day, time) - Date.now();

export function DevSheet({ onClose }: { onClose(): void }) {
  const { apiUrl, now, links } = useServices();
  const { whatsAppInstalled } = useControls();
  const toast = useToast();
  const [day, setDay] = useState(() => dayOf(now()));
  const [time, setTime] = useState(() => clockTimeOf(now()));

  const complain = (error: Error) => toast.error('Nothing changed', { message: error.message });
  const changeAndClose = (change: Partial<Controls>) => changeControls(change).then(onClose, complain);

  return (
    <BottomSheet title="Dev tools" subtitle="Not part of a release" onClose={onClose}>
      <Field
        label="Clock, in India time"
        hint="Moves the app and the server, and runs the jobs that are then due."
      >
        <MomentInput mode="date" label="Date" value={day} onChange={setDay} />
        <MomentInput mode="time" label="Time" value={time} onChange={setTime} />
      </Field>
      <Row>
        <Button
          small
          grow
          label="Set clock"
          disabled={!dayField.safeParse(day).success || !time}
          onPress={() => changeAndClose({ clockOffsetMs: offsetTo(day, time) })}
        />
        <Button
          small
          grow
          variant="secondary"
          label="Real time"
          onPress={() => changeAndClose({ clockOffsetMs: 0 })}
        />
      </Row>
      <SwitchRow
        flush
        label="WhatsApp is installed"
        hint="Turn it off to see the SMS fallback."
        value={whatsAppInstalled}
        onChange={(installed) => changeControls({ whatsAppInstalled: installed }).catch(complain)}
      />
      <Button
        small
        variant="secondary"
        label="Read the caught mail"
        onPress={() => links.openURL(`${apiUrl}/dev/mail`).catch(complain)}
      />
      <Button
        small
        variant="ghost"
        label="Hide until the server restarts"
        onPress={() => changeAndClose({ showStrip: false })}
      />
    </BottomSheet>
  );
}
