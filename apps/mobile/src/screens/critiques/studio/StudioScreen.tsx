import { useEffect, type ReactElement } from 'react';
import { useEngineState } from '../../../components/player';
import { useUnloadWarning } from '../../../device/system/unloadWarning';
import { useAppNavigation, type ScreenProps } from '../../../navigation/routes';
import { RecordStep } from './RecordStep';
import { SendStep } from './SendStep';
import { StudioGate, type StudioWork } from './StudioGate';

function Studio(work: StudioWork): ReactElement {
  const { critique, draft, courier } = work;
  const navigation = useAppNavigation();
  const edition = useEngineState(draft.state, (state) => state.edition);
  const segments = useEngineState(draft.state, ({ take }) => take.segments.length);
  // After Start over, this clears the old voice from the server.
  useEffect(() => {
    if (segments > 0 || edition > 0) courier.sendAhead();
  }, [courier, segments, edition]);
  useUnloadWarning(
    useEngineState(
      draft.state,
      ({ recording, storage }) => !!recording || storage === 'saving' || storage === 'failed',
    ),
  );
  return (
    <RecordStep
      key={edition}
      {...work}
      onFinish={({ microphoneDenied }) =>
        navigation.navigate('StudioSend', {
          critiqueId: critique.id,
          ...(microphoneDenied && { microphone: 'denied' }),
        })
      }
    />
  );
}

export function StudioScreen({ route }: ScreenProps<'Studio'>): ReactElement {
  return (
    <StudioGate critiqueId={route.params.critiqueId}>{(work) => <Studio {...work} />}</StudioGate>
  );
}

/** A screen of its own over the studio, so that every kind of Back returns to the recording. */
export function StudioSendScreen({ route, navigation }: ScreenProps<'StudioSend'>): ReactElement {
  const { critiqueId, microphone } = route.params;
  // A reloaded page has no studio under it, so it starts from there.
  useEffect(() => {
    const overStudio = navigation.getState().routes.some(({ name }) => name === 'Studio');
    if (!overStudio) navigation.replace('Studio', { critiqueId });
  }, [navigation, critiqueId]);
  return (
    <StudioGate critiqueId={critiqueId}>
      {(work) => (
        <SendStep
          {...work}
          microphoneDenied={microphone === 'denied'}
          onRecordMore={() => navigation.goBack()}
        />
      )}
    </StudioGate>
  );
}
