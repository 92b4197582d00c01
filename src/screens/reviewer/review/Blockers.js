import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components';

const SHARED_NUMBER = ['license_in_use', 'card_in_use'];

/** Why an ID or card cannot be approved. A number in use leads to its other account. */
const Blockers = ({ entry: { blockers, otherAccount } }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const findOther = {
    label: t('reviewer.review.findOther'),
    onPress: () =>
      navigation.navigate('CustomerSearch', { q: otherAccount.email }),
  };
  return blockers.map(blocker => (
    <Notice
      key={blocker}
      tone="error"
      title={t(`reviewer.review.flags.${blocker}`)}
      message={t(`reviewer.review.blockers.${blocker}`, { ...otherAccount })}
      action={SHARED_NUMBER.includes(blocker) ? findOther : undefined}
    />
  ));
};

export default Blockers;
