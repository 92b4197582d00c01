import { useState } from 'react';
import { useUser } from '../../../hooks/account';
import { useCards } from '../../../hooks/documents';
import IdSteps from './IdSteps';
import IdStatus from './IdStatus';

const IdCapture = ({ navigation }) => {
  const { verifyStatus, customerType } = useUser();
  const [isCapturing, setCapturing] = useState(verifyStatus === 'none');
  const cards = useCards({ enabled: customerType === 'medical' }).data;
  const owesCard = customerType === 'medical' && cards?.isEmpty;

  const onSent = () => {
    setCapturing(false);
    if (owesCard) {
      navigation.navigate('MedicalCard');
    }
  };

  return isCapturing ? (
    <IdSteps
      onSent={onSent}
      onCancel={verifyStatus === 'none' ? null : () => setCapturing(false)}
    />
  ) : (
    <IdStatus onCapture={() => setCapturing(true)} />
  );
};

export default IdCapture;
