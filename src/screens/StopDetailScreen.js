import { useState } from 'react';
import { Button } from '../components/Button.js';
import { ButtonRow } from '../components/ButtonRow.js';
import { ConfirmSheet } from '../components/ConfirmSheet.js';
import { Message } from '../components/Message.js';
import { Page, PageTitle } from '../components/Page.js';
import { PhotoRow } from '../components/PhotoRow.js';
import { Screen } from '../components/Screen.js';
import { StopFacts, StopNotes } from '../components/StopFacts.js';
import { Text } from '../components/Text.js';
import { longDate } from '../utils/rules/dates.js';
import { PHASES } from '../utils/rules/operations.js';
import { photosIn } from '../utils/rules/stops.js';
import { useCrewSync, useFrame, useServices, useSync } from '../utils/state/hooks.js';
import { useAction } from '../utils/state/useAction.js';
import { useComplete } from '../utils/state/useComplete.js';
import { useStop, useUnsentPhotos } from '../utils/state/useStop.js';

/** @param {import('../utils/state/routes.js').ScreenProps<'StopDetail'>} props */
export function StopDetailScreen({ navigation, route }) {
  const { stopId, readOnly } = route.params;
  const frame = useFrame(stopId);
  const crew = useCrewSync();
  const { device, toasts } = useServices();
  const stop = useStop(stopId);
  const unsentPhotos = useUnsentPhotos(stopId);
  const isLead = useSync(({ user }) => user.role === 'lead');
  const complete = useComplete();
  const { run } = useAction();
  const [warning, setWarning] = useState(false);

  if (!stop) {
    return (
      <Screen {...frame}>
        <Page>
          <Message
            icon="route"
            title="This stop is no longer on your route."
            detail="Work already saved on it still reaches the office."
          />
        </Page>
      </Screen>
    );
  }

  const isOpen = !readOnly && stop.status === 'scheduled';
  const form = { stopId, customerName: stop.customerName };
  const completeNow = () => run(() => complete(stop));
  const title = (
    <PageTitle above={`Stop ${stop.sequence} · ${longDate(stop.date)}`} title={stop.customerName}>
      <Text tone="header">{stop.addressLine}</Text>
    </PageTitle>
  );
  const footer = (
    <ButtonRow>
      <Button
        main
        label="Navigate"
        icon="navigate"
        onPress={() => device.openDirections(stop).catch(toasts.showError)}
      />
      {isOpen && (
        <Button
          main
          tone="next"
          label="Complete"
          icon="check"
          onPress={() => (photosIn(stop, 'after').length > 0 ? completeNow() : setWarning(true))}
        />
      )}
      {!isOpen && !readOnly && (
        <Button main tone="strong" label="Today's stops" onPress={navigation.goBack} />
      )}
    </ButtonRow>
  );
  const skip = isOpen && isLead && (
    <Button
      label="Skip"
      icon="skip"
      tone="header"
      onPress={() => navigation.navigate('Skip', form)}
    />
  );

  return (
    <Screen {...frame} footer={footer} topAction={skip}>
      <Page title={title}>
        <StopFacts stop={stop} />
        {PHASES.map((phase) => (
          <PhotoRow
            key={phase}
            phase={phase}
            photos={photosIn(stop, phase).map(({ id }) => ({
              id,
              state: unsentPhotos[id] ?? 'uploaded',
            }))}
            loadThumbnail={crew.thumbnailUri}
            offline={frame.offline}
          >
            {!readOnly && (
              <Button
                main
                label={`Add ${phase} photo`}
                icon="camera"
                onPress={() => navigation.navigate('Camera', { stopId, phase })}
              />
            )}
          </PhotoRow>
        ))}
        <StopNotes notes={stop.notes}>
          {isLead && !readOnly && (
            <Button label="Note" icon="note" onPress={() => navigation.navigate('Note', form)} />
          )}
        </StopNotes>
      </Page>
      {warning && (
        <ConfirmSheet
          question="No after photo — complete anyway?"
          confirmLabel="Complete anyway"
          onConfirm={completeNow}
          onClose={() => setWarning(false)}
        />
      )}
    </Screen>
  );
}
