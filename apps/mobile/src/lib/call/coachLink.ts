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

  mend(): void {}

  override forgetPeer(): void {
    super.forgetPeer();
    this.beginNegotiation(0);
  }

  private answer(offer: Offer, ice: IceSettings): void {
    if (offer.negotiation < this.negotiation) return;
    if (offer.negotiation === this.negotiation) return this.resend();

    const kept = offer.connection === this.riderConnection ? this.connection : null;
    const connection = kept ?? this.build(ice);
    this.riderConnection = offer.connection;
    this.beginNegotiation(offer.negotiation);
    const envelope = this.envelope();
    connection.answer(offer.sdp, (sdp) => this.send({ type: 'answer', ...envelope, sdp }));
  }
}
