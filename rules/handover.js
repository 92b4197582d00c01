// The decision at the door. The driver's phone makes it with no signal, and the server makes it again.
import { checkId } from './idCheck.js';

/**
 * `sale` is what the driver entered. `failures` forces a refusal; `missing` names what
 * the driver must still add before a passing ID can become a sale.
 */
export function judgeSale(
  sale,
  { customer, program, totalCents, today, minimumAge },
) {
  const { age, failures } = checkId({
    account: customer,
    id: { name: sale.idName, dob: sale.idDob, expiresOn: sale.idExpiresOn },
    today,
    minimumAge,
  });
  const lacks = {
    card_check_required: program === 'medical' && !sale.registryCardChecked,
    payment_required: sale.collectedCents == null || !sale.payMethod,
    amount_reason_required: sale.collectedCents !== totalCents && !sale.reason,
  };
  return {
    age,
    failures,
    missing: Object.keys(lacks).filter(code => lacks[code]),
  };
}
