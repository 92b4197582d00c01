import {
  backend,
  findControl,
  pickDate,
  press,
  renderApp,
  see,
  seeNo,
  type,
} from '../support/app';

const { world } = backend;

const openQueue = async () => renderApp({ as: await world.addReviewer() });
const me = async who => (await backend.as(who).get('/me')).body;
const cardsOf = async who =>
  (await backend.as(who).get('/medical-cards')).body.items;
const applicant = fields =>
  world.addCustomer({ verifyStatus: 'pending', withPhotos: true, ...fields });

test('an ID arrives in the open queue, is enlarged, and is approved with its barcode’s expiry', async () => {
  await openQueue();
  await see('No IDs are waiting');
  const sam = await applicant();
  await press(/Sam Rivera/);
  await see('SAM RIVERA');
  await press('Enlarge: Selfie');
  await findControl('Zoom in');
  await press('Close');
  await press('Approve');

  await see('No IDs are waiting');
  expect(await me(sam)).toMatchObject({
    verifyStatus: 'approved',
    idExpiresOn: '2035-05-04',
  });
});

test('a difference is marked and questioned, and a ready reason rejects it', async () => {
  const sam = await applicant();
  await backend.as(sam).patch('/me/identity', { dob: '1990-04-05' });
  await openQueue();
  await press(/Birth date differs/);
  await see('Differs');
  await press('Approve');
  await see('Approve despite the difference?');
  await press('Cancel');

  await press('Reject');
  await press('Wrong birth date');
  await see(/isn't the one on your ID/);
  await press('Reject ID');
  await see('No IDs are waiting');
  expect((await me(sam)).rejectReason).toBe('dob_mismatch');
});

test('an expired ID cannot be approved, and is rejected in the reviewer’s own words', async () => {
  const sam = await applicant({ idExpiresOn: '2026-12-01' });
  await openQueue();
  await press(/ID expired/);
  await findControl('Approve', { disabled: true });
  await press('Reject');
  await press('Something else');
  await press('Reject ID');
  await see('Give a reason that the customer can act on.');
  await type('The customer will read', 'Send the <b>renewed</b> one.');
  await press('Reject ID');
  await see('No IDs are waiting');
  expect((await me(sam)).rejectReason).toBe('Send the <b>renewed</b> one.');
});

test('with no barcode read, approval needs the expiry, issuer and number', async () => {
  const sam = await applicant({
    backPhoto: await backend.images.barcodePhoto(null),
  });
  await openQueue();
  await press(/No barcode read/);
  await press('Approve');
  await see('Enter the number on the ID.');

  await pickDate('Expiry date', '2031-03-01');
  await type('Issued by', 'USA');
  await type('ID number', 'X1234567');
  await press('Approve');
  await see('No IDs are waiting');
  expect((await me(sam)).idExpiresOn).toBe('2031-03-01');
});

test('two reviewers decide one submission at once: the other is told who decided', async () => {
  const sam = await applicant();
  await openQueue();
  await press(/Sam Rivera/);
  await findControl('Approve');
  await backend
    .as(await world.addReviewer({ legalName: 'Omar Diaz' }))
    .post(`/id-submissions/${sam.submissionId}/decision`, {
      approve: false,
      reason: 'photo_unclear',
    });
  await press('Approve');
  await see('Omar Diaz has already rejected that.');
  await press('Back to the queue');
  await see('No IDs are waiting');
});

test('a card is approved with the patient’s own allotment, which is later reset', async () => {
  const mia = await world.addCustomer({ legalName: 'Mia Park' });
  await world.addCard(mia, { status: 'pending', registryNumber: 'MMP-42424' });
  await openQueue();
  await press('Cards · 1');
  await press(/Mia Park/);
  await see('MMP-42424');
  await type('Own allotment in grams', '200');
  await press('Approve');
  await see('No cards are waiting');
  expect(await cardsOf(mia)).toMatchObject([{ allotmentG: 200 }]);

  await press('Find a customer');
  await type('Name or email', mia.email);
  await see('200 g');
  await press('Change allotment');
  await type('Own allotment in grams', '');
  await press('Save');
  await see('Standard');
});

test('a number in use leads to the other account, and revoking that frees it', async () => {
  const card = { registryNumber: 'MMP-42424' };
  const first = await world.addPatient({ legalName: 'Ann Lee', card });
  await world.addPatient({
    legalName: 'Mia Park',
    card: { ...card, status: 'pending' },
  });
  await openQueue();
  await press('Cards · 1');
  await press(/Mia Park/);
  await findControl('Approve', { disabled: true });
  await press('Find that account');
  await press('Revoke card');
  await see("Ann Lee's open medical orders will be cancelled.");
  await press('Wrong name');
  await press('Revoke and cancel orders');
  await seeNo('Why revoke it?');
  expect(await cardsOf(first)).toMatchObject([{ status: 'revoked' }]);

  await press('Back');
  await press('Approve');
  await see('No cards are waiting');
});

test('an approved ID is found by name and revoked', async () => {
  const sam = await world.addCustomer({ withPhotos: true });
  await openQueue();
  await press('Find a customer');
  await type('Name or email', 'rivera');
  await press('Revoke ID');
  await press('Selfie differs');
  await press('Revoke and cancel orders');
  await see('Nobody found');

  await renderApp({ as: sam });
  await press(/Your ID needs another try/);
  await see('Your ID is no longer approved');
  await see(/match your selfie/);
});
