export default {
  banner: {
    none: {
      title: 'Verify your ID to reserve',
      message: 'Three quick photos, about a minute.',
    },
    pending: {
      title: 'Your ID is being reviewed',
      message:
        "Browse and fill your cart. We'll tell you when you can reserve.",
    },
    rejected: { title: 'Your ID needs another try', message: '{{reason}}' },
    expiring: {
      title: 'Your ID expires soon',
      message: 'It is good through {{date}}. Send your new one.',
    },
    expired: {
      title: 'Your ID has expired',
      message: 'Send your new one to reserve again.',
    },
    card_expiring: {
      title: 'Your card expires soon',
      message: 'It is good through {{date}}. Send the renewal.',
    },
    card_expired: {
      title: 'Your card has expired',
      message: 'Adult-use limits and taxes apply until you renew it.',
    },
  },
  reasons: {
    photo_unclear:
      'A photo was too blurry or dark to read. Try again in good light, with no glare.',
    photo_cut_off: 'Part of the card was cut off. Show all four corners.',
    selfie_mismatch:
      "We couldn't match your selfie to your ID. Face the camera, with no hat or sunglasses.",
    name_mismatch:
      "The name on your account isn't the one on your ID. Correct it and try again.",
    dob_mismatch:
      "The birth date on your account isn't the one on your ID. Correct it and try again.",
    id_expired: 'That ID has expired. Send a current one.',
    under_age: 'That ID shows that you are under the minimum age.',
    document_not_accepted:
      "We can't accept that document. Send a driver's license, state ID or passport.",
    license_in_use:
      'That ID is approved on another account. Sign in to that account instead.',
    card_name_mismatch: "The name on the card isn't the one on your account.",
    card_details_mismatch:
      "The number or expiry date you entered isn't the one on the card.",
    card_expired: 'That card has expired. Send a current one.',
    card_in_use: 'That card is approved on another account.',
    unstated: 'The reviewer gave no reason. Check the details and try again.',
  },
};
