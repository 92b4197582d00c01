export default {
  amountDue: 'Amount due',
  slot: '{{dayLabel}} · {{timeLabel}}',
  items_one: '{{count}} item',
  items_other: '{{count}} items',
  payMethods: { cash: 'Cash', debit: 'Debit' },
  jobs: {
    eyebrow: 'Your deliveries',
    title: 'Jobs',
    open_one: '{{count}} open job',
    open_other: '{{count}} open jobs',
    today: 'Today',
    closed: 'Finished',
    empty: 'Nothing to deliver',
    emptyHint: 'A job appears here as soon as dispatch assigns it to you.',
  },
  job: {
    title: 'Job {{code}}',
    untitled: 'Job',
    mapsApp: 'Choose the maps app',
    medical: 'Medical: check the card',
    packingList: 'Packing list',
    awaitingStore: 'The store has not accepted this order yet.',
    needsSignal: 'This step needs a connection.',
    startHandover: 'Start handover',
    failed: "That didn't go through",
    blocked: {
      id_required:
        "The customer's ID is no longer approved. Leave the order and tell dispatch.",
      id_expired:
        "The customer's ID has expired. Leave the order and tell dispatch.",
      medical_only:
        "The customer's medical card is no longer valid. Leave the order and tell dispatch.",
      over_limit:
        'Delivering this today would put the customer over the limit. Pick it up on its own day, or tell dispatch.',
      store_unavailable:
        'This store cannot sell today. Leave the order and tell dispatch.',
    },
    gone: 'This job is no longer yours',
    goneHint: 'If you have its goods, ask dispatch where to take them.',
    toJobs: 'Back to jobs',
  },
  stop: {
    store: {
      title: 'Pick up from',
      navigate: 'Navigate to the store',
      call: 'Call the store',
    },
    customer: {
      title: 'Deliver to',
      navigate: 'Navigate to the customer',
      call: 'Call the customer',
    },
    navigate: 'Navigate',
    call: 'Call',
    unit: 'Unit: {{unit}}',
    unlisted:
      'The customer typed this address. Check that the map finds the right street.',
  },
  handover: {
    title: 'Handover',
    photo: 'ID on file',
    compare:
      'Only this person can take the order. Compare their face and ID with the one on file.',
    noPhoto:
      'Only this person can take the order. The ID on file is not on this phone, so compare their face with the ID they show.',
  },
  scan: {
    take: 'Scan the barcode',
    offline: 'Scanning needs a signal. Type what the ID says.',
    unread: "The barcode wasn't read",
    advice:
      'Photograph the back of the ID flat and close up, or type what it says.',
  },
  sale: {
    titles: { id: 'Check the ID', payment: 'Take payment' },
    submit: { id: 'Check ID', payment: 'Complete sale' },
    idName: 'Name on the ID',
    idDob: 'Date of birth',
    idExpiresOn: 'ID expires',
    age: 'Age {{age}}',
    ageUnder: 'Age {{age}}: under {{minimumAge}}',
    card: 'Medical card checked',
    cardEnding: 'Same name, in date, and its number ends in {{ending}}.',
    noCard: 'This customer has no valid card on file. Refuse the delivery.',
    failures: {
      under_age: 'This ID is under {{minimumAge}}',
      id_expired: 'This ID has expired',
      different_person: 'This ID does not match the account',
    },
    readBack: {
      entry: 'Name: {{name}}\nBorn: {{dob}} (age {{age}})\nExpires: {{expiry}}',
      question: 'Is that what the ID says? A refusal cannot be undone.',
      refuse: 'Yes, refuse the delivery',
      correct: 'No, correct it',
    },
    missing: {
      card_check_required: 'Check the medical card, or refuse the delivery.',
      amount_reason_required: 'Say why this is not the amount due.',
    },
    passed: 'The ID checks out',
    payMethod: 'Paid by',
    cash: 'Cash handed over',
    likelyCash: 'Usual amounts',
    changeDue: 'Change due',
    collected: 'Amount collected',
    collectedHint: 'What is kept, after any change.',
    amountReason: 'Why the amount differs',
    cannotDeliver: "Can't deliver",
    refusalTitle: 'Why was it not handed over?',
    refuse: 'Refuse delivery',
    leave: {
      title: 'Leave the handover?',
      message: 'What you entered will be cleared.',
      confirmLabel: 'Leave',
      cancelLabel: 'Stay',
    },
  },
  reason: {
    label: 'Reason',
    hint: 'The customer sees this. It cannot be undone.',
    other: 'Something else',
    words: 'What happened',
  },
  outcome: {
    completed: 'Sale complete',
    refused: 'Not handed over',
    cancelled: 'This order was cancelled',
    expired: 'This order expired',
    paid: {
      cash: '{{amount}} collected in cash',
      debit: '{{amount}} collected by debit',
    },
    goBack: 'The goods go back to {{name}}.',
  },
  outbox: {
    reports: {
      arrived: '{{code}}: arrival',
      completed: '{{code}}: sale',
      refused: '{{code}}: refusal',
    },
    waiting_one: '{{count}} report waiting to be sent',
    waiting_other: '{{count}} reports waiting to be sent',
    sending: 'Sending now.',
    later: 'Saved on this phone, and sent as soon as there is a signal.',
    unsaved: 'This phone could not save that',
    keepOpen: 'Keep the app open until it has been sent.',
    referred: 'Sent to a reviewer',
    referredAdvice:
      'The server could not apply this as it stands. If you still have the goods, keep them and call dispatch.',
    rejected: 'The server refused a report',
    retry: 'Send again',
    remove: {
      label: 'Remove',
      title: 'Remove this report?',
      message:
        'This phone has the only copy. Remove it only after dispatch has recorded what happened.',
      confirmLabel: 'Dispatch has it',
    },
  },
  returns: {
    eyebrow: 'Goods to bring back',
    title: 'Returns',
    to: 'Back to {{name}}, {{address}}',
    mark: 'Mark returned',
    question: 'Is {{code}} back at {{store}}?',
    consequence: 'Its goods go back on sale.',
    yes: 'Yes, it is back',
    done: 'Marked as returned',
    empty: 'Nothing to bring back',
    emptyHint:
      'Goods from a refused, cancelled or expired job are listed here until they are back at the store.',
  },
};
