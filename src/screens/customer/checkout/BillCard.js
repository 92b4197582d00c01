import { useTranslation } from 'react-i18next';
import { Card, Divider, Notice } from '../../../components';
import Totals from '../../../components/orders/Totals';
import { useOnline } from '../../../hooks/connection';

/** The taxes and total under its children, and how to pay. With no `quote` to go by, it shows no sums. */
const BillCard = ({ quote, bill, children }) => {
  const { t } = useTranslation();
  const hasSums = useOnline() && quote.isSuccess;
  return (
    <>
      {Boolean(hasSums || children) && (
        <Card>
          {children}
          {hasSums && children && <Divider />}
          {hasSums && (
            <Totals
              of={bill}
              totalLabel={
                quote.isCurrent ? undefined : t('checkout.total.updating')
              }
            />
          )}
        </Card>
      )}
      <Notice
        tone="primary"
        icon="cash-multiple"
        title={t('checkout.payAtDoor.title')}
        message={t('checkout.payAtDoor.message')}
      />
    </>
  );
};

export default BillCard;
