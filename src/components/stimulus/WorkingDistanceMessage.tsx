import type { ReactElement } from 'react';

import { formatDistance } from '../../core/distance';
import { findWorkingDistanceMm } from '../../core/workingDistance';
import { useDistanceUnit } from '../../hooks/usePreference';
import type { TestDistance } from '../../hooks/useTestDistance';
import { MessageView } from '../ui/MessageView';

interface WorkingDistanceMessageProps {
  title: string;
  distance: TestDistance;
  isDrawableAt: (distanceMm: number) => boolean;
}

/** Replaces a stimulus that cannot be drawn at true size, and offers the nearest distance at which it can. */
export function WorkingDistanceMessage({
  title,
  distance,
  isDrawableAt,
}: WorkingDistanceMessageProps): ReactElement {
  const unit = useDistanceUnit();
  const workingMm = findWorkingDistanceMm(
    distance.distanceMm,
    distance.range,
    isDrawableAt,
  );
  if (workingMm === null) {
    return (
      <MessageView
        icon="phone-portrait-outline"
        title={title}
        message="No distance works in this space. Turn the device, or give Arcmin the whole screen."
      />
    );
  }
  const distanceText = formatDistance(workingMm, unit);
  return (
    <MessageView
      icon="resize-outline"
      title={title}
      message={`Move the screen to ${distanceText} from the patient.`}
      action={{
        label: `Test at ${distanceText}`,
        variant: 'secondary',
        onPress: () => distance.setDistanceMm(workingMm),
      }}
    />
  );
}
