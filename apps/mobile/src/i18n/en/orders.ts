export const orders = {
  title: 'Order credits',
  payFor: 'Pay for {{count}} credits',
  confirm: {
    title: 'Order {{count}} credits for {{price}}?',
    message:
      'You get a reference and instructions for paying. The credits arrive once we have confirmed your payment.',
    place: 'Place order',
  },
  waiting: 'Waiting for payment',
  amount: 'Amount',
  reference: 'Reference',
  copy: 'Copy the reference',
  copied: 'Reference copied',
  howToPay: 'How to pay',
  quote: 'Put the reference on your payment. We will tell you when the credits arrive.',
  cancel: {
    action: 'Cancel order',
    title: 'Cancel this order?',
    message: 'If you have already paid, keep it: your credits are on their way.',
    keep: 'Keep order',
  },
  cancelled: 'Order {{reference}} was cancelled',
  inPhoneApp: 'Buy credits in the phone app. You can then spend them here too.',
  beforeDeleting:
    'Deleting your account cancels your waiting orders. If you have paid for one, ask for the money back first.',
  errors: {
    pack_price_changed: 'The price has changed, so nothing was ordered. Check the new price.',
    pack_not_on_sale: 'That pack is no longer on sale.',
    order_waiting:
      'You have an order for this pack at an earlier price. Pay it or cancel it first.',
    order_paid: 'This order is already paid, and its credits were added.',
  },
};
