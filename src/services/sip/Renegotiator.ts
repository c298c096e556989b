import type { RTCSession } from 'jssip/lib/RTCSession';

/** JsSIP has no event for the end of the other party's re-INVITE. */
const RETRY_DELAY_MS = 100;

/** Sends a session's re-INVITEs one at a time. JsSIP drops one that overlaps another, and ends the call if one fails. */
export class Renegotiator {
  private isHeld = false;
  private needsIceRestart = false;
  private isAwaitingReply = false;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly session: RTCSession,
    private readonly isRegistered: () => boolean,
  ) {}

  setHeld(isHeld: boolean): void {
    this.isHeld = isHeld;
    this.sendPendingChange();
  }

  restartIce(): void {
    this.needsIceRestart = true;
    this.sendPendingChange();
  }

  private sendPendingChange(): void {
    clearTimeout(this.retryTimer);
    const hasChange = this.needsIceRestart || this.isHeld !== this.session.isOnHold().local;
    if (!hasChange || this.isAwaitingReply || this.session.isEnded()) return;
    this.isAwaitingReply = this.isRegistered() && this.sendReinvite();
    if (this.isAwaitingReply) this.needsIceRestart = false;
    else this.retryTimer = setTimeout(() => this.sendPendingChange(), RETRY_DELAY_MS);
  }

  /** Returns false when the dialog is not ready for an offer. */
  private sendReinvite(): boolean {
    const handleReply = () => {
      this.isAwaitingReply = false;
      this.sendPendingChange();
    };
    if (this.needsIceRestart)
      return this.session.renegotiate({ rtcOfferConstraints: { iceRestart: true } }, handleReply);
    return this.isHeld ? this.session.hold({}, handleReply) : this.session.unhold({}, handleReply);
  }
}
