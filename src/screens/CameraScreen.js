import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../components/Button.js';
import { ButtonRow } from '../components/ButtonRow.js';
import { Message } from '../components/Message.js';
import { Notice } from '../components/Notice.js';
import { Page } from '../components/Page.js';
import { Screen } from '../components/Screen.js';
import { Text } from '../components/Text.js';
import { useCameraAccess, Viewfinder } from '../components/Viewfinder';
import { PHOTOS_PER_PHASE } from '../utils/rules/limits.js';
import { photosIn } from '../utils/rules/stops.js';
import { messageOf, PHASE_WORDS, PHOTO_LIMIT_REACHED } from '../utils/rules/words.js';
import { useCrewSync, useFrame, useServices } from '../utils/state/hooks.js';
import { useAction } from '../utils/state/useAction.js';
import { useStop } from '../utils/state/useStop.js';

/** @param {import('../utils/state/routes.js').ScreenProps<'Camera'>} props */
export function CameraScreen({ navigation, route }) {
  const { stopId, phase } = route.params;
  const crew = useCrewSync();
  const { device, toasts } = useServices();
  const stop = useStop(stopId);
  const access = useCameraAccess();
  const viewfinder = useRef(/** @type {{ capture: () => Promise<string> } | null} */ (null));
  const [ready, setReady] = useState(false);
  const [fault, setFault] = useState('');
  const { busy, run } = useAction();

  const count = stop ? photosIn(stop, phase).length : 0;
  const isFull = count >= PHOTOS_PER_PHASE;
  const isLive = access === 'granted' && !fault;

  async function takePhoto() {
    if (!viewfinder.current) return;
    await crew.addPhoto(stopId, phase, await viewfinder.current.capture());
    device.signalSuccess();
  }

  /** @param {unknown} error */
  function fail(error) {
    setReady(false);
    setFault(messageOf(error));
  }

  const counter = (
    <Text kind="heading" tone="header" role="heading">
      {`${PHASE_WORDS[phase]} · ${count} of ${PHOTOS_PER_PHASE}`}
    </Text>
  );
  const footer = (
    <>
      {isFull && (
        <Notice compact tone="caution">
          {PHOTO_LIMIT_REACHED}
        </Notice>
      )}
      <ButtonRow>
        <Button main label="Done" onPress={navigation.goBack} />
        {isLive && (
          <Button
            main
            tone="next"
            label="Take photo"
            icon="camera"
            disabled={!ready || busy || isFull}
            onPress={() => run(takePhoto)}
          />
        )}
        {access === 'denied' && (
          <Button
            main
            tone="next"
            label="Open settings"
            onPress={() => device.openSettings().catch(toasts.showError)}
          />
        )}
        {!!fault && <Button main tone="next" label="Try again" onPress={() => setFault('')} />}
      </ButtonRow>
    </>
  );

  return (
    <Screen {...useFrame()} topAction={counter} footer={footer}>
      {isLive ? (
        <Viewfinder
          ref={viewfinder}
          onReady={() => setReady(true)}
          onError={fail}
          style={styles.viewfinder}
        />
      ) : (
        <Page>
          {access === 'asking' && <Message title="Starting the camera…" />}
          {access === 'denied' && (
            <Message
              icon="camera"
              title="Camera access is off"
              detail="Before and after photos need the camera. Allow it in settings, then come back."
            />
          )}
          {access === 'missing' && (
            <Message
              icon="camera"
              title="No camera found"
              detail="You can still complete the stop."
            />
          )}
          {!!fault && <Message icon="warning" title="The camera stopped" detail={fault} />}
        </Page>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ viewfinder: { flex: 1, backgroundColor: 'black' } });
