export const verificationTables = {
  idSubmissions: {
    columns: {
      id: 'sortable',
      userId: 'text',
      status: 'text',
      legalName: 'text',
      dob: 'text',
      barcodeSealed: 'bytes?',
      licenseHash: 'text?',
      idExpiresOn: 'text?',
      reason: 'text?',
      reviewerId: 'text?',
      decidedAt: 'int?',
      createdAt: 'int',
    },
    key: ['id'],
    indexes: [['userId'], ['status', 'createdAt']],
  },
  medicalCards: {
    columns: {
      id: 'sortable',
      userId: 'text',
      // pending, approved, rejected, revoked, removed or replaced
      status: 'text',
      numberSealed: 'bytes?',
      numberHash: 'text?',
      expiresOn: 'text',
      allotmentMg: 'int?',
      reason: 'text?',
      reviewerId: 'text?',
      decidedAt: 'int?',
      createdAt: 'int',
    },
    key: ['id'],
    indexes: [['userId'], ['status', 'createdAt']],
  },
  images: {
    columns: {
      ownerId: 'text',
      side: 'text',
      userId: 'text',
      sealed: 'bytes',
      purgeAt: 'int?',
    },
    key: ['ownerId', 'side'],
    indexes: [['userId'], ['purgeAt']],
  },
};
