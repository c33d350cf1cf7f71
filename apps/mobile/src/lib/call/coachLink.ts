import type { IceSettings, Offer, Signal } from '@railside/domain/rooms';
import { Link } from './link';

/** The coach's link to one of the rider's phones. It only ever answers. */
export class CoachLink extends Link {
  private riderConnection = 0;

  receive(signal: Signal, ice: IceSettings): void {
    if (signal.type === 'offer') {
      this.answer(signal, ice);
    } else if (signal.type === 'ice' && signal.negotiation === this.negotiation) {
      this.connection?.addCandidate(signal.candidate);
    }
  }

  // The rider's phone repeats its offer whenever either socket joins, and the answer follows that.
  catchUp(): void {}

  onNetworkBack(): void {}

  /** A connection waits ready for the stand phone, so that its first offer is answered at once. */
  attemptReconnect(ice: IceSettings): void {
    if (!this.connection && this.to === 'camera') this.build(ice);
  }

  override forgetPeer(): void {
    super.forgetPeer();
    this.beginNegotiation(0);
  }

  private answer(offer: Offer, ice: IceSettings): void {
    if (offer.negotiation < this.negotiation) return;
    if (offer.negotiation === this.negotiation) return this.resend();

    const fits = this.negotiation === 0 || offer.connection === this.riderConnection;
    const kept = fits ? this.connection : null;
    const connection = kept ?? this.build(ice);
    this.riderConnection = offer.connection;
    this.beginNegotiation(offer.negotiation);
    const envelope = this.envelope();
    connection.answer(offer.sdp, (sdp) => this.send({ type: 'answer', ...envelope, sdp }));
  }
}
