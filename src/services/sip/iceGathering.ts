import type { RTCSession } from 'jssip/lib/RTCSession';
import type { SipAccount } from '@/domain/linking/actions';

/** Several round trips to a STUN or TURN server on a mobile network. */
const GATHERING_TIMEOUT_MS = 800;

type IceServers = SipAccount['iceServers'];

/** True when `candidateLine` has the most widely reachable type that `iceServers` can provide. */
export function isSufficientCandidate(candidateLine: string, iceServers: IceServers): boolean {
  const urls = iceServers.flatMap((server) => server.urls);
  if (urls.some((url) => url.startsWith('turn'))) return candidateLine.includes(' typ relay');
  return urls.length === 0 || candidateLine.includes(' typ srflx');
}

/** JsSIP otherwise withholds the offer or answer until gathering completes, which a silent server delays by 40 s. */
export function limitIceGathering(session: RTCSession, iceServers: IceServers): void {
  session.on('icecandidate', ({ candidate, ready }) => {
    // react-native-webrtc's candidates have no `type` property.
    if (isSufficientCandidate(candidate.candidate, iceServers)) ready();
    else setTimeout(() => session.isEnded() || ready(), GATHERING_TIMEOUT_MS);
  });
}
