export const LOOPBACK = '127.0.0.1';

/** All are below the ephemeral range, so no outgoing connection can take one. */
export const INTEROP_PORTS = {
  kamailioSip: 4110,
  kamailioWebSocket: 4111,
  rtpengineControl: 4112,
  dovecot: 4113,
  // SeaweedFS also listens for gRPC on each of these plus 10,000.
  seaweedMaster: 4121,
  seaweedVolume: 4122,
  seaweedFiler: 4123,
  seaweedS3: 4124,
  rtpengineFirstMedia: 20_000,
  rtpengineLastMedia: 20_399,
};

/** The SIP peers outside the company. baresip also opens `sip` + 1, and up to 100 ports from `media`. */
export const PEER_PORTS = {
  trunk: { sip: 4114, control: 4116, media: 20_400 },
  fallback: { sip: 4117, control: 4119, media: 20_500 },
};
