import FlaskConical from 'lucide-react-native/icons/flask-conical';
import { ListRow, RowGroup } from '@/shared/components';
import { useOpenTrial } from '../hooks/useTrials';
import { useTrialText } from '../hooks/useTrialText';

function CheckInRow({ checkIn }) {
  const text = useTrialText();
  const open = useOpenTrial();
  return (
    <ListRow
      icon={FlaskConical}
      title={text.title(checkIn)}
      subtitle={text.checkIn(checkIn)}
      onPress={() => open(checkIn.reintroductionId)}
    />
  );
}

/** A journal day's check-ins, if it has any. */
export const DayCheckIns = ({ day: { checkIns } }) =>
  checkIns ? (
    <RowGroup>
      {checkIns.map((checkIn) => (
        <CheckInRow key={checkIn.id} checkIn={checkIn} />
      ))}
    </RowGroup>
  ) : null;
