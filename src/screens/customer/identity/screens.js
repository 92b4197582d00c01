import Allotment from './Allotment';
import IdCapture from './IdCapture';
import MedicalCard from './MedicalCard';

export default { IdCapture, MedicalCard, Allotment };
