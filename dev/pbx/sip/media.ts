import { mulaw } from 'alawmulaw';
import { RTCPeerConnection, RTCRtpCodecParameters, RtpHeader, RtpPacket } from 'werift';
import { HOST } from '../../addresses';
import { SAMPLE_RATE } from '../audio/signal';
import { logPbxError } from '../pbxApi';

const PCMU_PAYLOAD_TYPE = 0;

/** werift would resolve `.local` candidates by multicast. The phone's connectivity checks reveal its address anyway. */
function removeMdnsCandidates(sdp: string): string {
  return sdp.replace(/^a=candidate:.*\.local .*\r\n/gm, '');
}

/** WebRTC audio, as G.711, between the PBX and one phone. */
export class MediaSession {
  private readonly peerConnection = new RTCPeerConnection({
    // Without ICE lite, werift falls back to a public STUN server.
    iceLite: true,
    iceServers: [],
    iceUseIpv4: false,
    iceUseIpv6: false,
    iceAdditionalHostAddresses: [HOST],
    iceInterfaceAddresses: { udp4: HOST },
    codecs: {
      audio: [
        new RTCRtpCodecParameters({ mimeType: 'audio/PCMU', clockRate: SAMPLE_RATE, payloadType: PCMU_PAYLOAD_TYPE }),
      ],
      video: [],
    },
  });
  private readonly transceiver = this.peerConnection.addTransceiver('audio', { direction: 'sendrecv' });
  private sequenceNumber = 0;
  private timestamp = 0;

  constructor(onAudio: (samples: Int16Array) => void) {
    this.transceiver.onTrack.once((track) =>
      track.onReceiveRtp.subscribe(({ header, payload }) => {
        if (header.payloadType === PCMU_PAYLOAD_TYPE) onAudio(mulaw.decode(payload));
      }),
    );
  }

  async createOffer(): Promise<string> {
    await this.peerConnection.setLocalDescription(await this.peerConnection.createOffer());
    return this.peerConnection.localDescription?.sdp ?? '';
  }

  async acceptAnswer(sdp: string): Promise<void> {
    await this.peerConnection.setRemoteDescription({ type: 'answer', sdp: removeMdnsCandidates(sdp) });
  }

  /** Answers a first offer, or a later one that holds, resumes or restarts ICE. */
  async answerOffer(sdp: string): Promise<string> {
    const { iceTransport } = this.transceiver.dtlsTransport;
    const previousRestartCount = iceTransport.iceRestarts;
    await this.peerConnection.setRemoteDescription({ type: 'offer', sdp: removeMdnsCandidates(sdp) });
    await this.peerConnection.setLocalDescription(await this.peerConnection.createAnswer());
    // werift resets ICE for a restart, but does not start it again while DTLS is connected.
    if (iceTransport.iceRestarts > previousRestartCount) iceTransport.start().catch(logPbxError);
    return this.peerConnection.localDescription?.sdp ?? '';
  }

  sendAudio(samples: Int16Array): void {
    this.sequenceNumber = (this.sequenceNumber + 1) % 2 ** 16;
    this.timestamp += samples.length;
    const { sequenceNumber, timestamp } = this;
    const header = new RtpHeader({ payloadType: PCMU_PAYLOAD_TYPE, sequenceNumber, timestamp });
    this.transceiver.sender.sendRtp(new RtpPacket(header, Buffer.from(mulaw.encode(samples)))).catch(logPbxError);
  }

  close(): void {
    this.peerConnection.close().catch(logPbxError);
  }
}
