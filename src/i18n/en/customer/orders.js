export default {
  slot: '{{dayLabel}}, {{timeLabel}}',
  more: '{{names}} and {{count}} more',
  last: {
    title: 'Your last order',
    again: 'Order again',
    track: 'Track reservation {{code}}, {{status}}',
    ready: 'Have your ID and {{amount}} ready',
  },
  buyAgain: 'Buy again',
  reminder: {
    title: 'Your delivery is due {{time}}',
    body: 'Have your ID and {{amount}} ready for reservation {{code}}.',
  },
  headline: {
    requested: 'Waiting for the store',
    confirmed: 'The store has accepted',
    picked_up: 'With your driver',
    en_route: 'On the way',
    arrived: 'Your driver is here',
    completed: 'Delivered',
    refused: 'Not handed over',
    cancelled: 'Reservation cancelled',
    expired: 'Not delivered in time',
  },
};
