export default {
  eyebrow: 'Late and flagged first',
  title: 'Dispatch',
  orders_one: '{{count}} active order',
  orders_other: '{{count}} active orders',
  empty: 'No orders in progress',
  emptyHint: 'A new reservation appears here by itself.',
  noDriver: 'No driver yet',
  untitled: 'Order',
  order: 'Order {{code}}',
  timeline: 'Timeline',
  accept: 'Accept order',
  assign: 'Assign a driver',
  driver: 'Driver',
  reassign: 'Reassign',
  callDriver: 'Call the driver',
  flags: {
    door_conflict: { title: 'Door report to settle' },
    left_at_door: {
      title: 'Left at arrived',
      message:
        'The driver arrived a while ago and has sent no outcome. Call them, and record what they report.',
    },
    late: {
      title: 'Late',
      message:
        'It expires two hours after its slot ends, unless the driver has arrived.',
    },
    stock_short: {
      title: 'Stock short',
      message:
        'The store now lists less than is reserved. Check with the store.',
    },
    address_unchecked: {
      title: 'Address to check',
      message:
        'The customer typed an address that is not on the list. Check it before accepting.',
    },
    store_closed: {
      title: 'Store closed',
      message:
        'The store no longer delivers at this time, or its license has lapsed.',
    },
    driver_disabled: {
      title: 'Driver disabled',
      message: 'This driver can no longer sign in. Reassign the order.',
    },
    to_return: { title: 'Goods to return' },
  },
  checkAddress: {
    title: 'Have you checked this address?',
    message:
      '{{line}}\n\nIt must exist, lie inside the state, and be in the delivery area of {{store}}. Later orders to it are not checked again.',
    confirmLabel: 'Checked, accept order',
  },
  decline: {
    label: 'Decline',
    title: 'Why is it declined?',
    submit: 'Decline and tell the customer',
  },
  cancel: {
    label: 'Cancel order',
    title: 'Why is it cancelled?',
    submit: 'Cancel and tell the customer',
  },
  drivers: {
    title: 'Choose the driver',
    hasGoods:
      '{{driverName}} has the goods. Arrange to pass them on before you reassign.',
    empty: 'No drivers',
    emptyHint: 'The operator adds one with the staff add command.',
  },
  record: {
    label: 'Record the outcome',
    intro:
      'Enter what {{driverName}} read from the ID at the door. The same checks apply.',
  },
  report: {
    arrived: '{{driverName}} reported arriving',
    completed: '{{driverName}} reported a sale',
    refused: '{{driverName}} reported a refusal',
    idPassed: 'The ID passed the check',
    idFailed: 'The sale did not pass the check',
    conflicts: {
      reassigned: 'By then the job had gone to another driver.',
      order_closed: 'By then the order had closed.',
      not_en_route: 'The order had never been set en route.',
      check_failed:
        'When the server checked it again, the ID, medical card or payment did not pass.',
    },
    sell: {
      label: 'Record the sale',
      title: 'Were the goods handed over?',
      message:
        "They count as sold, and toward the customer's limit. This cannot be undone.",
      confirmLabel: 'Yes, they were sold',
    },
    dismiss: {
      label: 'Dismiss report',
      title: 'Dismiss this sale?',
      message: 'Nothing is recorded as sold. This cannot be undone.',
      confirmLabel: 'Yes, dismiss it',
    },
    settled: 'Report settled',
  },
  feeds: {
    eyebrow: 'Those in trouble first',
    title: 'Menu feeds',
    status: {
      failing: 'Failing',
      stale: 'Out of date',
      waiting: 'Not read yet',
      ok: 'Up to date',
      none: 'Imported by hand',
    },
    lastSuccess: 'Last success',
    never: 'Never',
    lastError: 'Last error: {{when}}',
    rejected_one: '{{count}} row rejected',
    rejected_other: '{{count}} rows rejected',
    empty: 'No menu feeds',
    emptyHint: 'A store appears here once it has a feed or an imported menu.',
  },
};
