import type { IceSettings } from '@railside/domain/rooms';
import { Connection } from './connection';
import type { Candidate, Rtc, Stream } from './ports';

export interface SelfCall {
  sender: Connection;
  receiver: Connection;
  close(): void;
}

interface Options {
  rtc: Rtc;
  ice: IceSettings;
  stream: Stream;
  withPicture: boolean;
  onFault(error: unknown): void;
}

const NOTHING: Stream = { getTracks: () => [] };

/** A silent call from this device to itself, made just as a lesson's is. */
export function callSelf({ rtc, ice, stream, withPicture, onFault }: Options): SelfCall {
  const silent: Rtc = {
    ...rtc,
    playVoice(remote) {
      for (const track of remote.getTracks()) track.enabled = false;
      return () => undefined;
    },
  };
  const end = (own: Stream, onCandidate: (candidate: Candidate) => void): Connection =>
    new Connection({ rtc: silent, ice, stream: own, withPicture, onCandidate, onFault });

  const sender: Connection = end(stream, (candidate) => receiver.addCandidate(candidate));
  const receiver: Connection = end(NOTHING, (candidate) => sender.addCandidate(candidate));
  sender.offer(false, (offer) => receiver.answer(offer, (answer) => sender.acceptAnswer(answer)));
  return {
    sender,
    receiver,
    close() {
      sender.close();
      receiver.close();
    },
  };
}

/** A call to itself that needs no server. A phone's WebRTC runs its sound only for a call. */
export function callSelfByVoice(options: Omit<Options, 'ice' | 'withPicture'>): SelfCall {
  const ice: IceSettings = { iceServers: [], iceTransportPolicy: 'all' };
  return callSelf({ ...options, ice, withPicture: false });
}
