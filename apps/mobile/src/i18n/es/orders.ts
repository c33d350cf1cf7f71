import type { orders as english } from '../en/orders';

export const orders: typeof english = {
  title: 'Pedir créditos',
  payFor: 'Pagar {{count}} créditos',
  confirm: {
    title: '¿Pedir {{count}} créditos por {{price}}?',
    message:
      'Recibirás una referencia e instrucciones de pago. Los créditos llegan cuando confirmemos tu pago.',
    place: 'Hacer pedido',
  },
  waiting: 'Pendiente de pago',
  amount: 'Importe',
  reference: 'Referencia',
  copy: 'Copiar la referencia',
  copied: 'Referencia copiada',
  howToPay: 'Cómo pagar',
  quote: 'Indica la referencia en tu pago. Te avisaremos cuando lleguen los créditos.',
  cancel: {
    action: 'Cancelar pedido',
    title: '¿Cancelar este pedido?',
    message: 'Si ya pagaste, consérvalo: tus créditos están en camino.',
    keep: 'Conservar pedido',
  },
  cancelled: 'Se canceló el pedido {{reference}}',
  inPhoneApp: 'Compra créditos en la app del teléfono. Después podrás usarlos también aquí.',
  beforeDeleting:
    'Al eliminar tu cuenta se cancelan tus pedidos pendientes. Si pagaste alguno, pide antes la devolución.',
  errors: {
    pack_price_changed: 'El precio cambió, así que no se hizo el pedido. Revisa el nuevo precio.',
    pack_not_on_sale: 'Ese paquete ya no está a la venta.',
    order_waiting:
      'Tienes un pedido de este paquete a un precio anterior. Págalo o cancélalo antes.',
    order_paid: 'Este pedido ya está pagado, y sus créditos se añadieron.',
  },
};
